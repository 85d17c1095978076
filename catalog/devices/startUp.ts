import type { Load, Voltage } from "sizing";
import { termsOf } from "../terms";
import { deviceOf, fieldsOfDevice, type Device } from "./device";
import type { DeviceId } from "./figures";

// A name may be in any language, whatever the app's is. Each pattern meets the end of a word, which is
// where German and Dutch say what a thing is: a "Kompressorkühlschrank" is a fridge, a "Kühlschranklüfter" is not.

const ending = (words: string): RegExp => new RegExp(`(${words})s?( |$)`);

/** The first that matches counts. */
const NAMED_LIKE: readonly (readonly [DeviceId, RegExp])[] = [
  [
    "cool-box",
    ending("cool ?box|cooler|kue?hlbox|nevera portatil|glaciere|koelbox"),
  ],
  [
    "fridge",
    ending(
      "fridge|refrigerator|kue?hlschrank|nevera|frigorifico|refrigerador|heladera|refrigerateur|frigo|groupe froid|koelkast|ijskast",
    ),
  ],
  [
    "freezer",
    ending(
      "freezer|gefrier(schrank|box|truhe)|kue?hltruhe|congelador|congelateur|vriezer|diepvries|vrieskist",
    ),
  ],
  [
    "gas-heater",
    ending(
      "truma|gas ?(heater|heating|heizung|kachel|verwarming)|(calefaccion|calefactor) (de|a) gas|chauffage (au )?gaz",
    ),
  ],
  [
    "diesel-heater",
    ending(
      "webasto|eberspae?cher|espar|autoterm|heater|heating|heizung|calefaccion|calefactor|chauffage|kachel|verwarming",
    ),
  ],
];

/** A part of such a device, or a heating element, which has no glow plug to start. */
const SOMETHING_ELSE =
  /\b(fan|light|lamp|water|tank|seat|floor|pad|battery|wasser|sitz|(fuss)?boden|batterie|lufter|licht|ventila|luz|agua|deposito|eau|reservoir|eclairage|stoel|vloer|accu)/;

export interface StartUpOffer {
  device: Device;
  /** The maker's fuse and the drop limit stay as they are where the load has its own. */
  changes: Pick<Load, "peakW" | "makerFuseA" | "dropLimitPct">;
}

/** For a load that is named like a fridge or heater and has no start-up power, unless it already draws as much. */
export function startUpOfferFor(
  load: Pick<
    Load,
    "name" | "kind" | "peakW" | "makerFuseA" | "dropLimitPct"
  > & { powerW: number | null },
  voltage: Voltage,
): StartUpOffer | null {
  if (load.kind !== "dc" || load.peakW !== null) return null;
  const name = termsOf(load.name).join(" ");
  const [id] = NAMED_LIKE.find(([, pattern]) => pattern.test(name)) ?? [];
  if (!id || SOMETHING_ELSE.test(name)) return null;

  const device = deviceOf(id);
  const { peakW, makerFuseA, dropLimitPct } = fieldsOfDevice(device, voltage);
  if (peakW === null || peakW <= (load.powerW ?? 0)) return null;
  return {
    device,
    changes: {
      peakW,
      makerFuseA: load.makerFuseA ?? makerFuseA,
      dropLimitPct: load.dropLimitPct ?? dropLimitPct,
    },
  };
}
