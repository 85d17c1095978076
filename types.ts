import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { LoadValues } from "screens/loadEditor/loadValues";
import type { System } from "sizing";

/** Without `id` the editor makes a new row. `componentId` attaches a library component to it. */
interface RowParams {
  systemId: string;
  id?: string;
  componentId?: string;
}

export type Routes = {
  Systems: undefined;
  SystemEditor: { systemId: string } | undefined;
  Overview: { systemId: string };
  /** `values` are those of a quick check, and `checkedIn` its scratch system. If `systemId` names that, Save stores it. */
  LoadEditor: RowParams & { values?: Partial<LoadValues>; checkedIn?: System };
  BatteryEditor: RowParams;
  /** A wire or a fuse is for its lead, unless `cable` names another. */
  ChargerEditor: RowParams & { cable?: "supply" | "array" };
  QuickCheck: undefined;
  BlockEditor: RowParams;
  /** Chooses the loads that a block feeds. `fitsOutput` sizes a new converter for them. */
  BlockLoads: { systemId: string; id: string; fitsOutput?: boolean };
  DayHours: { systemId: string };
  Import: undefined;
  MainCable: Omit<RowParams, "id">;
  Preview: { systemId: string; kind: "diagram" | "parts" };
  Library: { systemId: string } | undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this is how the navigator takes its types
    interface RootParamList extends Routes {}
  }
}
