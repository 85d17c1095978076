import { PAPER } from "utils/theme";
import { attributesOf } from "./attributes";
import { titleOf, type DocumentRequest } from "./compose";
import { printPages, type DrawnPage, type Size } from "./pages";
import type { Shape } from "./shapes";

export const SYSTEM_FONTS = "Helvetica, Arial, Roboto, sans-serif";

/** Control characters and half characters are not allowed in XML even when escaped. */
function escaped(text: string): string {
  return text
    .replace(/[\u0000-\u001f\ud800-\udfff\ufffe\uffff]/gu, "\ufffd")
    .replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function element(shape: Shape): string {
  const attributes = Object.entries(attributesOf(shape))
    .map(
      ([name, value]) =>
        `${name.replace(/[A-Z]/, (capital) => `-${capital.toLowerCase()}`)}="${value}"`,
    )
    .join(" ");
  return shape.kind === "text"
    ? `<text ${attributes}>${escaped(shape.text)}</text>`
    : `<${shape.kind} ${attributes}/>`;
}

export function svgOf({ width, height, placed }: DrawnPage): string {
  const groups = placed.map(
    ({ x, y, strip }) =>
      `<g transform="translate(${x} ${y})">${strip.shapes.map(element).join("")}</g>`,
  );
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}" font-family="${SYSTEM_FONTS}">` +
    `<rect width="${width}" height="${height}" fill="${PAPER.sheet}"/>${groups.join("")}</svg>`
  );
}

/** One SVG a page. Each fills the page's width, whatever a print engine takes a pixel to be. */
export function htmlOf(request: DocumentRequest, paper: Size): string {
  const style =
    `@page{size:${paper.width}pt ${paper.height}pt;margin:0}body{margin:0}svg{display:block;width:100%;height:auto}` +
    "div{page-break-inside:avoid}div+div{page-break-before:always}";
  const pages = printPages(request, paper).map(
    (page) => `<div>${svgOf(page)}</div>`,
  );
  return (
    `<!DOCTYPE html><html lang="${request.words.language}"><head><meta charset="utf-8">` +
    `<meta name="viewport" content="width=device-width,initial-scale=1"><title>${escaped(titleOf(request))}</title>` +
    `<style>${style}</style></head><body>${pages.join("")}</body></html>`
  );
}
