import { DASH, facts, sentences, type Words } from "i18n";
import type { Strip } from "../shapes";
import type { Source } from "../source";
import { drawTable, type Column, type Row } from "../table";
import { textStrip, withFootnote, type Paragraph } from "../typeset";
import type { Part } from "./part";
import { partsListOf } from "./partsList";

/** It prints in any font, and shows in black and white. */
const MARK = "(!)";
/** A row for a hundred circuits would not fit on a page, so its names go on in further strips. */
const NAMES_A_STRIP = 12;

function namesOf({ t }: Words, { usedFor }: Part): Paragraph[] {
  return Array.from(
    { length: Math.ceil(usedFor.length / NAMES_A_STRIP) },
    (_, index) => {
      const names = facts(
        ...usedFor.slice(index * NAMES_A_STRIP, (index + 1) * NAMES_A_STRIP),
      );
      return [
        "detail",
        index === 0 ? t("documents.usedFor", { names }) : names,
      ];
    },
  );
}

function rowOf(words: Words, part: Part): Row {
  const { item, spec, quantity, unit, component, hasProblem, checks } = part;
  return {
    cells: [
      [["alert", hasProblem && MARK]],
      [["strong", item]],
      [
        ["plain", spec],
        ["alert", sentences(...checks)],
      ],
      [["strong", String(quantity ?? DASH)]],
      [["plain", unit]],
      component.map((text) => ["detail", text]),
    ],
    below: namesOf(words, part),
  };
}

/** One table, or two once something is installed or owned. */
export function drawPartsList(source: Source, width: number): Strip[] {
  const { words } = source;
  const { t } = words;
  const parts = partsListOf(source);
  const toBuy = parts.filter(({ isThere }) => !isThere);
  const there = parts.filter(({ isThere }) => isThere);
  const columns: Column[] = [
    { title: "" },
    { title: t("documents.column.item") },
    { title: t("documents.column.spec"), kind: "main", folds: true },
    { title: t("documents.column.quantity"), kind: "figure" },
    { title: t("documents.column.unit") },
    { title: t("documents.column.component"), folds: true },
  ];
  const table = (
    title: string,
    rows: Part[],
    ...keys: Paragraph[]
  ): Strip[] => {
    const drawn = rows.map((part) => rowOf(words, part));
    const isMarked = rows.some((part) => part.hasProblem);
    return withFootnote(
      drawTable(title, columns, drawn, width),
      [["alert", isMarked && t("documents.markKey", { mark: MARK })], ...keys],
      width,
    );
  };
  const key = sentences(
    t("documents.partsKey"),
    t("documents.inlineKey"),
    t("documents.breakerKey"),
    t("documents.partsRouting"),
  );
  if (there.length === 0) return table("", toBuy, ["detail", key]);
  // Whoever shops from the first table alone must hear of these.
  const doubtful = there.filter(({ checks }) => checks.length > 0);
  const names = facts(...new Set(doubtful.map(({ item }) => item)));
  const caution: Paragraph = [
    "alert",
    names && t("documents.checkFirst", { names }),
  ];
  const title = t("documents.toBuy");
  const nothing = t("documents.nothingToBuy");
  return [
    ...(toBuy.length > 0
      ? table(title, toBuy, caution, ["detail", key])
      : [
          textStrip(
            [["heading", title], ["plain", nothing], caution],
            width,
            14,
          ),
        ]),
    ...table(t("documents.there"), there, ["detail", t("documents.thereKey")]),
  ];
}
