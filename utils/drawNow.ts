/** Only a browser needs telling. */
export function drawNow(update: () => void): void {
  update();
}
