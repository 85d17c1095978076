import { exportWeb } from "./exportWeb";
import { writeServiceWorker } from "./serviceWorker";

const FOLDER = "dist/web";

exportWeb(FOLDER);
void writeServiceWorker(FOLDER);
