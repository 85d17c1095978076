import { registerRootComponent } from "expo";
import { database } from "store";
import App from "./App";

// Storage answers while the first render is still being prepared.
void database.open();
registerRootComponent(App);
