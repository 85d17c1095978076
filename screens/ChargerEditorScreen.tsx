export { ChargerEditorScreen } from "./chargerEditor/ChargerEditorScreen";
