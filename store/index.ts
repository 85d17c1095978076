import { create } from "zustand";
import type { Plan } from "sizing";
import {
  createDatabase,
  UNOPENED,
  type DatabaseState,
} from "./persistence/database";
import type { Settings } from "./data";
import { createDeviceStorage } from "./persistence/deviceStorage";
import { planIn } from "./plans";
import { settingsOf } from "./settings";

export {
  acceptAsComplete,
  addPlan,
  changePlan,
  deleteSystem,
  editSystem,
} from "./changes";
export type { Change, Data, Settings } from "./data";
export { exampleVan } from "./example";
export { copyOfPlan, newRow, newSystem } from "./newRecords";
export { bankEvaluationOf, circuitIn, evaluationOf } from "./plans";
export type { Commit } from "./persistence/database";
export { Refusal } from "./refusal";
export { MOST_IN_A_SYSTEM } from "./rules";
export { editSettings, settingsOf } from "./settings";
export { undoing } from "./undo";

export const useStore = create<DatabaseState>(() => UNOPENED);

export const database = createDatabase(
  createDeviceStorage(),
  useStore.setState,
);

export const isDamaged = ({ damaged, data }: DatabaseState): boolean =>
  damaged.length > 0 || data.systems.some(({ incomplete }) => incomplete);

export function usePlan(systemId: string | undefined): Plan | null {
  return useStore((state) => planIn(state.data, systemId));
}

export function useSettings(): Settings {
  return useStore((state) => settingsOf(state.data));
}
