export const SEASONS = ["summer", "between", "winter"] as const;

export type Season = (typeof SEASONS)[number];

/**
 * Full-sun hours a day on a flat, unshaded panel, from the poles to the equator.
 * Each is the lower quartile of a latitude band's monthly means: see docs/battery.md.
 */
export const SUN_HOURS = [
  { band: "above57", summer: 4.0, between: 1.4, winter: 0.1 },
  { band: "above48", summer: 4.7, between: 2.1, winter: 0.6 },
  { band: "above40", summer: 5.3, between: 2.9, winter: 1.2 },
  { band: "above25", summer: 6.4, between: 4.1, winter: 2.2 },
  { band: "tropics", summer: 5.8, between: 5.2, winter: 3.8 },
] as const;
