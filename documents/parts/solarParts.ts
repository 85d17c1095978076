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
  const [joint, isolator] = [false, true].map((isIsolator) =>
    fittings.find(
      (each) =>
        each.node === node && (each.kind === "arrayIsolator") === isIsolator,
    ),
  );
  if (basis.kind !== "array" || !isolator?.rating) return [];
  const { words } = source;
  const { t } = words;
  const { array, figures } = basis;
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
  const isBoxed = joint?.kind === "combinerBox";
  const quantity = array.strings;
  return [
    part(t("documents.panel"), panelSpec(words, array), {
      quantity: panelsIn(array),
      checks: isolator.hasRisen ? [t("documents.checkCount")] : [],
    }),
    joint &&
      part(
        t(isBoxed ? "documents.combinerBox" : "documents.connectors"),
        facts(!isBoxed && t("documents.pair"), strings, rating),
      ),
    !hasWire &&
      part(t("documents.plugs"), t("documents.plugsSpec"), {
        quantity: isBoxed ? array.strings : circuit.cables,
        ...NEW,
      }),
    figures.needsStringFuses &&
      (figures.stringFuseA === null
        ? part(t("documents.gpv"), t("documents.notSized"), {
            quantity: null,
            ...NEW,
          })
        : part(
            t("documents.gpv"),
            facts(
              words.amps(figures.stringFuseA),
              voltage,
              t("documents.onEachString"),
            ),
            { quantity },
          )),
    figures.stringFuseA !== null &&
      !isInstalled &&
      part(
        t("documents.holder"),
        facts(
          t("documents.gpv"),
          `≥ ${words.amps(figures.stringFuseA)}`,
          voltage,
        ),
        { quantity },
      ),
    part(t("documents.arrayIsolator"), rating),
  ].flatMap((each) => each || []);
}

/** All that an array needs beside its cable. */
export function solarParts(source: Source, materials: Materials): Part[] {
  return materials.cables
    .filter(({ node }) => node.kind === "array")
    .flatMap((cable) => arrayParts(source, materials, cable));
}
