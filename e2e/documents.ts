import { readFileSync } from "node:fs";
import { expect } from "@playwright/test";
import { PNG } from "pngjs";
import { extractText } from "unpdf";

/** Prints the HTML that the app handed to the print dialog, and reads the PDF back. */
export async function exportPdf(app, button) {
  const { page } = app;
  await page.evaluate(() => document.getElementById("print-frame")?.remove());
  await app.tap(button);
  const html = await page.locator("#print-frame").getAttribute("srcdoc");
  await expect(page.getByRole("alert")).toContainText("PDF");

  const paper = await page.context().newPage();
  await paper.setContent(html);
  const clashes = await paper.evaluate(findClashes);
  const bytes = await paper.pdf({ preferCSSPageSize: true });
  await paper.close();
  const { text: pages } = await extractText(new Uint8Array(bytes));
  return {
    html,
    bytes,
    clashes,
    pages,
    text: pages.join(" ").replace(/\s+/g, " "),
  };
}

export async function exportPng(app, button) {
  const [download] = await Promise.all([
    app.page.waitForEvent("download"),
    app.tap(button),
  ]);
  const bytes = readFileSync(await download.path());
  const { width, height, data } = PNG.sync.read(bytes);
  let inked = 0;
  for (let at = 0; at < data.length; at += 4)
    if (data[at] < 128 && data[at + 3] === 255) inked++;
  return {
    name: download.suggestedFilename(),
    bytes,
    width,
    height,
    inkShare: inked / (width * height),
  };
}

/** Runs in the page: the labels that overlap another, cross the edge of a box, or leave their drawing. */
export function findClashes() {
  const overlap = (a, b) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > 0.5 &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 1;
  // A glyph's box is rounded outward to whole pixels.
  const inside = (a, b) =>
    a.left >= b.left - 1 &&
    a.right <= b.right + 0.5 &&
    a.top >= b.top - 0.5 &&
    a.bottom <= b.bottom + 0.5;
  return [...document.querySelectorAll("svg")].flatMap((svg) => {
    const labels = [...svg.querySelectorAll("text")].map((text) => ({
      text: text.textContent,
      box: text.getBoundingClientRect(),
    }));
    const boxes = [...svg.querySelectorAll("rect")].map((rect) =>
      rect.getBoundingClientRect(),
    );
    return labels
      .filter(
        ({ box }, index) =>
          !inside(box, svg.getBoundingClientRect()) ||
          boxes.some((frame) => overlap(box, frame) && !inside(box, frame)) ||
          labels.slice(index + 1).some((other) => overlap(box, other.box)),
      )
      .map(({ text }) => text);
  });
}
