import { registerRootComponent } from "expo";
import { archive } from "store";
import App from "./App";

// Storage answers while the first render is still being prepared.
void archive.open();
registerRootComponent(App);
