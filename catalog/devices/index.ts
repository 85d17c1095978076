export {
  deviceName,
  fieldsOfDevice,
  type Device,
  type DeviceFields,
} from "./device";
export { isTypicalFor, searchDevices } from "./search";
export { startUpOfferFor, type StartUpOffer } from "./startUp";
