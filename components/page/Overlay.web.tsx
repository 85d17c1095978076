import type { ReactElement } from "react";
import { Modal } from "react-native";
import type { OverlayProps } from "./Overlay";

/** The browser's modal keeps the keyboard focus inside and closes on Escape. */
export function Overlay({
  label,
  onDismiss,
  children,
}: OverlayProps): ReactElement {
  return (
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
