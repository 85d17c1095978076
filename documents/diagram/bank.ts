import { findComponent } from "catalog";
import {
  batteryLines,
  facts,
  fuseRatingText,
  fuseSpecText,
  recommendedText,
} from "i18n";
import { type Battery, type Distribution } from "sizing";
import { leastCurrentText, linkText } from "../phrases";
import type { Source } from "../source";
import type { Paragraph } from "../typeset";
import { alertsAbout, alertsOf } from "./labels";

/** More would make a box higher than a page. */
const ROWS_A_BOX = 5;

function rowText(source: Source, battery: Battery): Paragraph[] {
  const { id, componentId } = battery;
  const { title, detail } = batteryLines(
    source.words,
    battery,
    findComponent(componentId),
  );
  return [
    ["plain", title],
    ["detail", detail],
    ...alertsAbout(source, { kind: "battery", id }),
  ];
}

function wholeBankText(
  { words, evaluation: { bank, links, findings } }: Source,
  { negativeBar }: Distribution,
): Paragraph[] {
  const { t } = words;
  return [
    ["detail", bank.recommendedAh > 0 ? recommendedText(words, bank) : ""],
    [
      "plain",
      links
        ? t("documents.links", {
            count: links.count,
            size: linkText(words, links),
          })
        : "",
    ],
    [
      "plain",
      negativeBar?.lead
        ? t("documents.returns", {
            rating: leastCurrentText(words, negativeBar),
            size: linkText(words, negativeBar.lead),
          })
        : "",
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
export function bankBoxes(
  source: Source,
  distribution: Distribution,
): Paragraph[][] {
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
    ...(index === count - 1 ? wholeBankText(source, distribution) : []),
  ]);
}

export function stringFuseText({
  words,
  evaluation: { stringFuse },
}: Source): Paragraph[] | null {
  const { t } = words;
  return (
    stringFuse && [
      [
        "strong",
        facts(t("documents.stringFuses"), fuseRatingText(words, stringFuse)),
      ],
      [
        "detail",
        facts(
          fuseSpecText(words, stringFuse.fuse),
          t("documents.onEachString"),
        ),
      ],
    ]
  );
}
