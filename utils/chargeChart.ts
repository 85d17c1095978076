import { STEPS_PER_DAY, type ChargeForecast } from "sizing";

const INSET = 8;
const MOST_POINTS = 200;
const MOST_DAY_LABELS = 8;

export const UNCHARGED_DASHES = "5 5";
export const LABELLED_SHARES = [1, 0.5, 0];

/** The state of charge as SVG paths, for the planner and for paper. */
export interface ChartGeometry {
  yOf(share: number): number;
  grid: string;
  floor: string;
  uncharged: string;
  charged: string | null;
  /** Each with the days that it stands for. */
  dayLabels: { day: number; span: number }[];
}

export function chartGeometry(
  { charged, uncharged, floor }: ChargeForecast,
  width: number,
  height: number,
): ChartGeometry {
  const yOf = (share: number): number =>
    INSET + (1 - share) * (height - 2 * INSET);
  const across = (share: number): string => `M0 ${yOf(share)}H${width}`;
  const last = uncharged.length - 1;
  // Whole days divide by each of these strides, so a curve always ends on its last point.
  const stride =
    [1, 2, 4, 8].find((steps) => last / steps <= MOST_POINTS) ?? 12;

  function pathOf(curve: readonly number[]): string {
    let path = "";
    for (let step = 0; step <= last; step += stride)
      path += `${step === 0 ? "M" : "L"}${Math.round((10 * step * width) / last) / 10} ${Math.round(10 * yOf(curve[step] ?? 0)) / 10}`;
    return path;
  }

  const count = last / STEPS_PER_DAY;
  const days = Array.from({ length: count }, (_, index) => index);
  const every = Math.ceil(count / MOST_DAY_LABELS);
  return {
    yOf,
    grid: [
      ...LABELLED_SHARES.map(across),
      ...days.map((index) => `M${(index * width) / count} ${yOf(1)}V${yOf(0)}`),
    ].join(""),
    floor: across(floor),
    uncharged: pathOf(uncharged),
    charged: charged && pathOf(charged),
    dayLabels: days
      .filter((index) => index % every === 0)
      .map((index) => ({
        day: index + 1,
        span: Math.min(every, count - index),
      })),
  };
}
