/** Lets the frame that answers a tap or a key be painted before slower work starts. */
export function afterPaint(): Promise<void> {
  return new Promise((resolve) =>
    requestAnimationFrame(() => setTimeout(resolve)),
  );
}
