import { facts } from "i18n";
import { panelsIn, type ListedCable, type Materials } from "sizing";
import { cableName, leastVoltageText, panelSpec, ratingSpec } from "../phrases";
import type { Source } from "../source";
import { checksOf } from "./fittingParts";
import { hasProblem, pieces, type Part } from "./part";

const NEW = { isThere: false, checks: [] };

function arrayParts(
  source: Source,
  { fittings }: Materials,
  { node, circuit, hasWire }: ListedCable,
): Part[] {
  const { basis, isInstalled } = circuit.run;
  const isolator = fittings.find((each) => each.node === node);
  if (basis.kind !== "array" || !isolator?.rating) return [];
  const { words } = source;
  const { t } = words;
  const { array } = basis;
  const { joint, needsStringFuses, stringFuseA } = basis.figures;
  const part = (item: string, spec: string, rest?: Partial<Part>): Part =>
    pieces(words, item, spec, {
      usedFor: [cableName(source, node)],
      isThere: isInstalled,
      hasProblem: hasProblem(source, [node.subject]),
      checks: checksOf(words, isolator),
      ...rest,
    });
  const rating = ratingSpec(words, isolator.rating);
  const voltage = leastVoltageText(words, isolator.rating);
  const strings = t("documents.inParallel", { strings: array.strings });
  const isBoxed = joint === "combinerBox";
  const quantity = array.strings;
  const gpv = t("documents.gpv");
  const amps = words.amps(stringFuseA);
  return [
    part(t("documents.panel"), panelSpec(words, array), {
      quantity: panelsIn(array),
      checks: isolator.hasRisen ? [t("documents.checkCount")] : [],
    }),
    joint &&
      part(
        t(`documents.${joint}`),
        facts(!isBoxed && t("documents.pair"), strings, rating),
      ),
    !hasWire &&
      part(t("documents.plugs"), t("documents.plugsSpec"), {
        quantity: isBoxed ? array.strings : circuit.cables,
        ...NEW,
      }),
    needsStringFuses &&
      (stringFuseA === null
        ? part(gpv, t("documents.notSized"), { quantity: null, ...NEW })
        : part(gpv, facts(amps, voltage, t("documents.onEachString")), {
            quantity,
          })),
    stringFuseA !== null &&
      !isInstalled &&
      part(t("documents.holder"), facts(gpv, `≥ ${amps}`, voltage), {
        quantity,
      }),
    part(t("documents.arrayIsolator"), rating),
  ].flatMap((each) => each || []);
}

/** All that an array needs beside its cable. */
export function solarParts(source: Source, materials: Materials): Part[] {
  return materials.cables
    .filter(({ node }) => node.kind === "array")
    .flatMap((cable) => arrayParts(source, materials, cable));
}
