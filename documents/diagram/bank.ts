import { facts, fuseRatingText, fuseSpecText, recommendedText } from "i18n";
import type { Battery } from "sizing";
import { alertsAbout, alertsOf } from "../findings";
import { batteryText, leastCurrentText, linkText } from "../phrases";
import { materialsFor, type Source } from "../source";
import type { Paragraph } from "../typeset";

/** More would make a box higher than a page. */
const ROWS_A_BOX = 5;

function rowText(source: Source, battery: Battery): Paragraph[] {
  const { title, detail } = batteryText(source.words, battery);
  return [
    ["plain", title],
    ["detail", detail],
    ...alertsAbout(source, { kind: "battery", id: battery.id }),
  ];
}

function wholeBankText(source: Source): Paragraph[] {
  const { words } = source;
  const { t } = words;
  const { bank, findings } = source.evaluation;
  const { distribution } = materialsFor(source);
  const links = distribution.links.find(({ kind }) => kind === "link");
  const lead = distribution.links.find(({ kind }) => kind === "negativeLead");
  const bar = distribution.fittings.find(
    ({ kind }) => kind === "bankNegativeBar",
  );
  return [
    ["detail", bank.recommendedAh > 0 && recommendedText(words, bank)],
    [
      "plain",
      links &&
        t("documents.links", {
          count: links.count,
          size: linkText(words, links),
        }),
    ],
    [
      "plain",
      bar?.rating &&
        lead &&
        t("documents.returns", {
          rating: leastCurrentText(words, bar.rating),
          size: linkText(words, lead),
        }),
    ],
    ...alertsOf(
      words,
      findings.filter(
        ({ subject }) => subject.kind === "bank" || subject.kind === "charging",
      ),
    ),
  ];
}

/** One box, or several for a bank of many rows. */
export function bankBoxes(source: Source): Paragraph[][] {
  const { words, plan } = source;
  const { t } = words;
  const name = facts(t("documents.bank"), words.volts(plan.system.voltage));
  const rows: Paragraph[][] =
    plan.batteries.length > 0
      ? plan.batteries.map((battery) => rowText(source, battery))
      : [[["plain", t("documents.noBattery")]]];
  const count = Math.ceil(rows.length / ROWS_A_BOX);
  return Array.from({ length: count }, (_, index) => [
    ["strong", facts(name, count > 1 && `${index + 1}/${count}`)],
    ...rows.slice(index * ROWS_A_BOX, (index + 1) * ROWS_A_BOX).flat(),
    ...(index === count - 1 ? wholeBankText(source) : []),
  ]);
}

export function stringFuseText(source: Source): Paragraph[] | null {
  const { words } = source;
  const { t } = words;
  const { linkFuses } = materialsFor(source).distribution;
  const fused = linkFuses.find(({ kind }) => kind === "strings");
  if (!fused) return null;
  return [
    ["strong", facts(t("documents.stringFuses"), fuseRatingText(words, fused))],
    [
      "detail",
      facts(fuseSpecText(words, fused.fuse), t("documents.onEachString")),
    ],
  ];
}
