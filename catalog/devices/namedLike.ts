import type { Load, Voltage } from "sizing";
import { termsOf } from "../terms";
import { deviceOf, fieldsAt, peakOfDevice, type Device } from "./device";
import type { DeviceId } from "./figures";

// A name may be in any language, whatever the app's is. Each pattern meets the end of a word, which is
// where German and Dutch say what a thing is: a "Kompressorkühlschrank" is a fridge, a "Kühlschranklüfter" is not.

const ending = (words: string): RegExp => new RegExp(`(${words})s?( |$)`);

const FRIDGE = ending(
  "fridge|refrigerator|kue?hlschrank|nevera|frigorifico|refrigerador|heladera|refrigerateur|frigo|groupe froid|koelkast|ijskast",
);
const FREEZER = ending(
  "freezer|gefrier(schrank|box|truhe)|kue?hltruhe|congelador|congelateur|vriezer|diepvries|vrieskist",
);
const MOTOR = ending(
  "windlass|winch(es)?|thruster|winde|winsch|strahlruder|molinete|cabrestante|helice de (proa|popa)|guindeau|treuil|propulseur|ankerlier|(^| )lier|(boeg|hek)schroef",
);

/** The first that matches counts. */
type Likenesses = readonly (readonly [DeviceId, RegExp])[];

const ON_MAINS: Likenesses = [
  ["mains-fridge", FRIDGE],
  ["mains-fridge", FREEZER],
  [
    "mains-air-conditioner",
    ending(
      "air ?con(ditioner|ditioning)?|klima(anlage|gerat)|aire acondicionado|clim(atiseur|atisation)?|airco",
    ),
  ],
  ["mains-pump", ending("pump|pumpe|wasserwerk|bomba|pompe?|hydrofoor")],
];

const ON_DC: Likenesses = [
  [
    "cool-box",
    ending("cool ?box|cooler|kue?hlbox|nevera portatil|glaciere|koelbox"),
  ],
  ["fridge", FRIDGE],
  ["freezer", FREEZER],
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

const plain = (name: string): string => termsOf(name).join(" ");

/** A windlass, a winch or a thruster, and not its switch or its light. */
export const isNamedLikeMotor = (name: string): boolean =>
  MOTOR.test(plain(name)) &&
  !/control|remote|switch|light|relay|relais|steuerung|mando|commande|bediening/.test(
    plain(name),
  );

interface StartUpOffer {
  device: Device;
  /** The maker's fuse and the drop limit stay as they are where the load has its own. */
  changes: Pick<Load, "peakW" | "makerFuseA" | "dropLimitPct">;
}

function likenessOf(kind: Load["kind"], name: string): DeviceId | undefined {
  const known =
    kind === "appliance"
      ? ON_MAINS
      : kind === "dc" && !SOMETHING_ELSE.test(name)
        ? ON_DC
        : [];
  return known.find(([, pattern]) => pattern.test(name))?.[0];
}

/** For a load that is named like something that starts hard, and has no start-up power. */
export function startUpOfferFor(
  load: Pick<
    Load,
    "name" | "kind" | "powerW" | "peakW" | "makerFuseA" | "dropLimitPct"
  >,
  voltage: Voltage,
): StartUpOffer | null {
  const id = load.peakW === null && likenessOf(load.kind, plain(load.name));
  if (!id) return null;

  const device = deviceOf(id);
  // Mains motors come in every size. On DC, a figure above the typical start is already the label's highest.
  const peakW =
    load.kind === "appliance"
      ? peakOfDevice(device, load.powerW)
      : device.peakW;
  if (!peakW || peakW <= load.powerW) return null;
  const { makerFuseA, dropLimitPct } = fieldsAt(device, voltage);
  return {
    device,
    changes: {
      peakW,
      makerFuseA: load.makerFuseA ?? makerFuseA,
      dropLimitPct: load.dropLimitPct ?? dropLimitPct,
    },
  };
}
