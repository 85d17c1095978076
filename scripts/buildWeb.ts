import { runExpo } from "./runExpo";
import { writeServiceWorker } from "./serviceWorker";

const FOLDER = "dist/web";

runExpo(["export", "--platform", "web", "--output-dir", FOLDER]);
void writeServiceWorker(FOLDER);
