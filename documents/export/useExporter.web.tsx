import type { DocumentRequest } from "documents/compose";
import { htmlOf, svgOf } from "documents/markup";
import { paperFor, poster } from "documents/pages";
import { downloadBlob } from "files/downloadBlob";
import type { Outcome } from "files/sharing";
import { fileNameOf } from "./fileName";
import type { Exporter } from "./useExporter";

const FRAME_ID = "print-frame";

/** Prints the phones' own HTML. The frame stays until the next print, since the dialog may outlive the call. */
async function print(request: DocumentRequest): Promise<Outcome> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement("iframe"), {
    id: FRAME_ID,
    tabIndex: -1,
    ariaHidden: "true",
  });
  frame.style.cssText = "position:fixed;width:0;height:0;border:0";
  frame.srcdoc = htmlOf(request, paperFor(request.region));
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
  return "printed";
}

async function download(request: DocumentRequest): Promise<Outcome> {
  const picture = poster(request);
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svgOf(picture))}`;
  await image.decode();

  const canvas = new OffscreenCanvas(
    Math.floor(picture.width * picture.scale),
    Math.floor(picture.height * picture.scale),
  );
  canvas.getContext("2d")?.drawImage(image, 0, 0, canvas.width, canvas.height);
  downloadBlob(
    fileNameOf(request, "png"),
    await canvas.convertToBlob({ type: "image/png" }),
  );
  return "downloaded";
}

export function useExporter(): Exporter {
  return {
    run: (request, format) =>
      format === "pdf" ? print(request) : download(request),
    stage: null,
  };
}
