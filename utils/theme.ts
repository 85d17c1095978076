import { createContext, useContext } from "react";

export interface Palette {
  page: string;
  card: string;
  /** The card that holds a screen's answer. It is dark in both themes. */
  answerCard: string;
  line: string;
  outline: string;
  ink: string;
  muted: string;
  accent: string;
  onAccent: string;
  accentWash: string;
  warning: string;
  warningWash: string;
  error: string;
  errorWash: string;
  scrim: string;
  knob: string;
  /** For the shares of the energy bar, largest first. */
  series: readonly string[];
}

// Every text colour keeps 4.5:1 on the page, the cards and its wash; theme.test.ts checks it.
export const PALETTES: Record<"light" | "dark", Palette> = {
  light: {
    page: "#FFFFFF",
    card: "#F3F5FA",
    answerCard: "#1B1D36",
    line: "#DCE2EE",
    outline: "#828DA6",
    ink: "#222B45",
    muted: "#58637E",
    accent: "#087A24",
    onAccent: "#FFFFFF",
    accentWash: "#D2FCDC",
    warning: "#8A5300",
    warningWash: "#FFF1D1",
    error: "#BD2A08",
    errorWash: "#FFE9E3",
    scrim: "#010322A6",
    knob: "#FFFFFF",
    series: ["#0BA631", "#3D8BF2", "#F2AE13", "#16B8D4", "#9A6BF0", "#828DA6"],
  },
  dark: {
    page: "#0B0D26",
    card: "#202239",
    answerCard: "#28293E",
    line: "#3C3E5A",
    outline: "#767F9C",
    ink: "#FFFFFF",
    muted: "#A9B3C9",
    accent: "#0FDE41",
    onAccent: "#010322",
    accentWash: "#0D3430",
    warning: "#FBBF24",
    warningWash: "#382E24",
    error: "#FF8F70",
    errorWash: "#3E2030",
    scrim: "#000000B3",
    knob: "#FFFFFF",
    series: ["#0FDE41", "#60A5FA", "#FBBF24", "#22D3EE", "#B794F6", "#767F9C"],
  },
};

/** Documents are paper in both themes, and must survive a black-and-white print. */
export const PAPER = {
  sheet: "#FFFFFF",
  ink: "#111629",
  muted: "#4A5470",
  rule: "#C5CEE0",
  shade: "#F3F5FA",
  alert: "#BD2A08",
} as const;

export const CORNERS = { card: 16, field: 14, pill: 999 } as const;
export const GUTTER = 16;
export const TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 760;

export const PaletteContext = createContext<Palette>(PALETTES.light);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}
