export {
  deviceName,
  fieldsOfDevice,
  fieldsOnVoltage,
  findDevice,
  peakOfDevice,
  startsUp,
  voltageOfDevice,
  type Device,
} from "./device";
export { isNamedLikeMotor, startUpOfferFor } from "./namedLike";
export { isSearchFor, isTypicalFor, searchDevices } from "./search";
