export { Navigator as Shell } from "./Navigator";
