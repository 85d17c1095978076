// React would otherwise draw the update in a later task, which for a drag is a frame late.
export { flushSync as drawNow } from "react-dom";
