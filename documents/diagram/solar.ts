import { coldVoltageText, facts } from "i18n";
import { panelsIn, type Fitting, type ListedCable } from "sizing";
import {
  leastVoltageText,
  numbered,
  panelSpec,
  ratingSpec,
  stringFusesText,
} from "../phrases";
import { alertsAbout } from "../findings";
import type { Source } from "../source";
import type { Attachment } from "./diagram";
import { labelsOf } from "./labels";
import { cableStep, plainStep } from "./steps";

/** From the controller: the isolator, the cable, what joins the strings, their fuses and the panels. Null for any other cable. */
export function arrayAttachment(
  source: Source,
  cable: ListedCable,
  fittings: readonly Fitting[],
): Attachment | null {
  const { node, present } = cable;
  const { basis } = present.run;
  const rating = fittings.find((each) => each.node === node)?.rating;
  if (basis.kind !== "array" || !rating) return null;
  const { words } = source;
  const { t } = words;
  const { array, figures } = basis;
  const { joint, needsStringFuses } = figures;
  const run = labelsOf(source, cable);
  const isolator = facts(
    t("documents.arrayIsolator"),
    ratingSpec(words, rating),
  );
  const steps = [plainStep("switch", isolator), cableStep(run)];
  if (joint) steps.push(plainStep("none", t(`documents.${joint}`)));
  if (needsStringFuses)
    steps.push({
      symbol: "fuse",
      text: [
        ["strong", stringFusesText(words, basis)],
        [
          "detail",
          facts(
            t("documents.gpv"),
            leastVoltageText(words, rating),
            t("documents.onEachString"),
          ),
        ],
      ],
    });
  return {
    run,
    steps,
    box: [
      ["strong", numbered(node, t("documents.panels"))],
      ["detail", `${panelsIn(array)} × ${panelSpec(words, array)}`],
      [
        "detail",
        t("documents.whenCold", {
          voltage: coldVoltageText(words, figures),
          temperature: words.amount(array.coldestC, "°C"),
        }),
      ],
      ...alertsAbout(source, node.subject),
    ],
  };
}
