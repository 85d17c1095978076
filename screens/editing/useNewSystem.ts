import { useState } from "react";
import { useWords } from "i18n";
import type { System } from "sizing";
import { newSystem, useSettings, useStore } from "store";
import { freeName } from "utils/names";

/** A system that is not stored yet, with a free name and the user's defaults. */
export function useNewSystem(): [System, (system: System) => void] {
  const { t } = useWords();
  const settings = useSettings();
  const systems = useStore((state) => state.data.systems);
  return useState(() =>
    newSystem(
      freeName(systems, (number) => t("systemEditor.defaultName", { number })),
      settings,
    ),
  );
}
