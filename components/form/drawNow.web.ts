// React would draw a drag's update one frame after the browser reported it.
export { flushSync as drawNow } from "react-dom";
