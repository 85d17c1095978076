export { deviceName, fieldsOfDevice, type Device } from "./device";
export { isTypicalFor, searchDevices } from "./search";
export { startUpOfferFor } from "./startUp";
