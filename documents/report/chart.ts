import { chartSubjectText, type Words } from "i18n";
import { forecastCharge, type Day } from "sizing";
import {
  chartGeometry,
  LABELLED_SHARES,
  UNCHARGED_DASHES,
} from "utils/chargeChart";
import { PAPER } from "utils/theme";
import {
  moved,
  path,
  strip,
  type PathShape,
  type Shape,
  type Strip,
} from "../shapes";
import { textAt, typeset } from "../typeset";

const HEIGHT = 100;
/** Room for the shares at the left, and for the sample of a line in the key. */
const AXIS = 46;
const SAMPLE = 18;

type Pen = (d: string) => PathShape;

// They differ in weight and dashes too, for a printer without colour.
const CHARGED: Pen = (d) => path(d, PAPER.ink, 2);
const UNCHARGED: Pen = (d) => ({
  ...path(d, PAPER.muted, 1.5),
  dashes: UNCHARGED_DASHES,
});
const FLOOR: Pen = (d) => path(d, PAPER.alert);

/** The planner's chart. Nothing for a day with no use. */
export function drawChart(words: Words, day: Day, width: number): Strip[] {
  const forecast = forecastCharge(day);
  if (!forecast) return [];
  const { t, percent } = words;
  const plotWidth = width - AXIS;
  const { yOf, grid, floor, uncharged, charged, dayLabels } = chartGeometry(
    forecast,
    plotWidth,
    HEIGHT,
  );
  const title = typeset(
    [
      ["heading", t("planner.chart.title")],
      ["detail", chartSubjectText(words, day)],
    ],
    0,
    14,
    width,
  );
  const daysY = HEIGHT + 8;
  const plot: Shape[] = [
    path(grid, PAPER.rule),
    FLOOR(floor),
    UNCHARGED(uncharged),
    ...(charged ? [CHARGED(charged)] : []),
    ...LABELLED_SHARES.map((share) =>
      textAt(percent(100 * share), "label", -5, yOf(share) + 3, "end"),
    ),
    textAt(t("planner.chart.day"), "label", -5, daysY + 2, "end"),
    ...dayLabels.map((label) =>
      textAt(
        String(label.day),
        "label",
        ((label.day - 0.5) * plotWidth) / forecast.days,
        daysY + 2,
        "middle",
      ),
    ),
  ];

  const keys: [Pen, string][] = [
    [CHARGED, charged ? t("planner.chart.charged") : ""],
    [UNCHARGED, t("planner.chart.uncharged")],
    [FLOOR, t("planner.chart.floor", { share: percent(forecast.floor * 100) })],
  ];
  const shapes = [...title.shapes, ...moved(plot, AXIS, title.bottom)];
  let top = title.bottom + daysY + 8;
  for (const [pen, text] of keys) {
    if (!text) continue;
    const x = AXIS + SAMPLE + 6;
    const label = typeset([["detail", text]], x, top, width - x);
    shapes.push(pen(`M${AXIS} ${top + 7}h${SAMPLE}`), ...label.shapes);
    top = label.bottom;
  }
  return [strip(top, shapes)];
}
