import { groupBy, type Plan, type System } from "sizing";
import {
  COLLECTIONS,
  ROW_COLLECTIONS,
  type Change,
  type Collection,
  type Data,
  type RowCollection,
} from "store/data";
import { byId, withReturned, type Identified } from "store/lists";
import { idOf } from "store/persistence/format";
import { dataOfAll, plansIn } from "store/plans";
import type { Salvage } from "./salvage";

/** A record of the file that the device lacks may also have been deleted on purpose since. */
function lossTest({
  data,
  broken,
  cutOff,
}: Salvage): (name: Collection, id?: string) => boolean {
  const ids = new Set([
    ...broken.map(({ id }) => id),
    ...COLLECTIONS.flatMap((name) => data[name].map(idOf)),
  ]);
  // A broken journal, or a mark that came with an import, tells nothing of what is missing.
  const isUnknown = ids.size === 0 && cutOff.size === 0;
  return (name, id) =>
    cutOff.has(name) || ids.has(id) || (isUnknown && name !== "systems");
}

/** The salvaged version of a record comes before the file's, and the stored one before both. */
function merged<Item extends Identified>(
  stored: readonly Item[],
  salvaged: readonly Item[],
  inFile: readonly Item[],
  isLost: (id: string) => boolean,
): Item[] {
  const found = [...byId([...inFile, ...salvaged]).values()];
  return withReturned(stored, found, ({ id }) => isLost(id));
}

/** Puts back what could not be read, and changes nothing that could. Of the stored systems, only those that `mayLack` rows get any. */
export function restoring(
  file: Data,
  salvage: Salvage,
  mayLack = (system: System): boolean => system.incomplete,
): Change {
  const isLost = lossTest(salvage);
  const inFile = plansIn(file);
  const brokenBySystem = groupBy(salvage.broken, (each) => each.systemId ?? "");

  /** Whether something is known to be missing still: a record that is newer than the file, or what a feed names. */
  function hasGap({ system, loads, batteries, chargers }: Plan): boolean {
    const ids = byId<Identified>(
      [system.blocks, loads, batteries, chargers].flat(),
    );
    const isMissing = ({ feed }: { feed: string }): boolean =>
      !["bus", "battery"].includes(feed) && !ids.has(feed);
    return (
      [...system.blocks, ...loads].some(isMissing) ||
      // A charger goes on naming an inverter that was deleted.
      chargers.some((each) => isMissing(each) && isLost("loads", each.feed)) ||
      (brokenBySystem.get(system.id) ?? []).some(({ id }) => id && !ids.has(id))
    );
  }

  return (data) => {
    const systems = merged(
      data.systems,
      salvage.data.systems,
      file.systems,
      (id) => isLost("systems", id),
    );
    const present = plansIn(data);
    const salvaged = plansIn({ ...salvage.data, systems });

    function restored(system: System): Plan {
      const { id } = system;
      const stored = present.get(id);
      if (stored && !mayLack(system)) return stored;
      const found = salvaged.get(id);
      const isWhollyLost =
        !stored && ROW_COLLECTIONS.every((name) => !found?.[name].length);
      const rows = <Name extends RowCollection>(
        name: Name,
      ): Plan[Name][number][] =>
        merged<Plan[Name][number]>(
          stored?.[name] ?? [],
          found?.[name] ?? [],
          inFile.get(id)?.[name] ?? [],
          (rowId) => isLost(name, rowId) || isWhollyLost,
        );
      const plan = {
        system,
        loads: rows("loads"),
        batteries: rows("batteries"),
        chargers: rows("chargers"),
      };
      const incomplete =
        (!stored || system.incomplete) &&
        ((inFile.get(id)?.system.incomplete ?? true) || hasGap(plan));
      return incomplete === system.incomplete
        ? plan
        : { ...plan, system: { ...system, incomplete } };
    }

    const lostSettings =
      data.settings.length === 0 && salvage.cutOff.has("settings");
    return {
      ...dataOfAll(systems.map(restored)),
      settings: lostSettings
        ? [...salvage.data.settings, ...file.settings].slice(0, 1)
        : data.settings,
    };
  };
}

/** For a copy that followed every change up to the loss, so that whatever the device lacks was lost, also where the marks are gone. */
export const restoringAll = (file: Data, salvage: Salvage): Change =>
  restoring(file, { ...salvage, cutOff: new Set(COLLECTIONS) }, () => true);

/** Whether the unreadable texts hold nothing that `data` lacks, so that discarding them loses nothing. */
export function holdsAllOf(data: Data, salvage: Salvage): boolean {
  return (
    salvage.broken.length === 0 &&
    COLLECTIONS.every((name) => {
      const ids = new Set(data[name].map(idOf));
      return salvage.data[name].every((record) => ids.has(idOf(record)));
    })
  );
}
