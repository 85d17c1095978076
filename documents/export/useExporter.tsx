import { useRef, useState, type ReactElement } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import { captureRef } from "react-native-view-shot";
import type { DocumentRequest } from "documents/compose";
import { Drawing } from "documents/Drawing";
import { POSTER_COLUMN_WIDTH, type Poster } from "documents/pages";
import { shareSheet } from "files/shareSheet";
import type { Outcome } from "files/sharing";
import { PAPER } from "utils/theme";
import { exportFile } from "./exportFile";
import type { Format } from "./fileName";

export interface Exporter {
  run(request: DocumentRequest, format: Format): Promise<Outcome>;
  /** Must be rendered: a PNG is captured from a mounted view. */
  stage: ReactElement | null;
}

/** Native views are mounted a little after their layout is reported. */
const MOUNT_MS = 100;
const LAYOUT_TIMEOUT_MS = 15_000;

export function useExporter(): Exporter {
  const view = useRef<View>(null);
  const [staged, setStaged] = useState<{
    picture: Poster;
    onLayout: () => void;
  } | null>(null);

  function capture(picture: Poster): Promise<string> {
    return new Promise<void>((resolve, reject) => {
      // Leaving the screen unmounts the stage, and then no layout ever comes.
      const timeout = setTimeout(
        () => reject(new Error("The picture was never laid out")),
        LAYOUT_TIMEOUT_MS,
      );
      const onLayout = (): void => {
        clearTimeout(timeout);
        setTimeout(resolve, MOUNT_MS);
      };
      setStaged({ picture, onLayout });
    })
      .then(() =>
        captureRef(view, {
          format: "png",
          result: "base64",
          useRenderInContext: true,
        }),
      )
      .finally(() => setStaged(null));
  }

  const run: Exporter["run"] = (request, format) =>
    exportFile(request, format, { sharing: shareSheet, capture });
  if (!staged) return { run, stage: null };

  // view-shot allocates the view's full size in device pixels, so the view itself is kept within the bounds.
  const { width, height, placed } = staged.picture;
  const scale = staged.picture.scale / PixelRatio.get();
  const stage = (
    <View aria-hidden style={styles.offScreen}>
      <View
        ref={view}
        testID="stage"
        collapsable={false}
        onLayout={staged.onLayout}
        style={[styles.paper, { width: width * scale, height: height * scale }]}
      >
        {placed.map(({ x, y, strip }, index) => (
          <View
            key={index}
            style={{ position: "absolute", left: x * scale, top: y * scale }}
          >
            <Drawing strip={strip} width={POSTER_COLUMN_WIDTH} scale={scale} />
          </View>
        ))}
      </View>
    </View>
  );
  return { run, stage };
}

const styles = StyleSheet.create({
  offScreen: { position: "absolute", left: -10_000, top: 0 },
  paper: { backgroundColor: PAPER.sheet },
});
