export const TABS = ["loads", "batteries", "chargers", "summary"] as const;

export type Tab = (typeof TABS)[number];
