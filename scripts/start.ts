import { runExpo } from "./runExpo";

// Metro serves the whole project, so it listens on this computer only.
runExpo(["start", "--web", "--localhost", ...process.argv.slice(2)]);
