import { create } from "zustand";
import type { Plan } from "sizing";
import {
  createArchive,
  UNOPENED,
  type ArchiveState,
} from "./persistence/archive";
import type { Settings } from "./data";
import { deviceStorage } from "./persistence/deviceStorage";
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
export { bankEvaluationOf, evaluationOf } from "./plans";
export { Refusal } from "./refusal";
export { MOST_IN_A_SYSTEM } from "./rules";
export { editSettings, settingsOf } from "./settings";
export { undoing } from "./undo";

export const useStore = create<ArchiveState>(() => UNOPENED);

export const database = createArchive(deviceStorage, useStore.setState);

export function usePlan(systemId: string | undefined): Plan | null {
  return useStore((state) => planIn(state.data, systemId));
}

export function useSettings(): Settings {
  return useStore((state) => settingsOf(state.data));
}
