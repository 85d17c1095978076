import { runExpo } from "./runExpo";

runExpo(process.argv.slice(2));
