export {
  deviceName,
  fieldsOfDevice,
  fieldsOnVoltage,
  type Device,
} from "./device";
export { isTypicalFor, searchDevices } from "./search";
export { startUpOfferFor } from "./startUp";
