// In a browser each gesture listens on its own element, and needs no root.
export { Fragment as GestureRoot } from "react";
