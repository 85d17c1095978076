import { memo, type ReactElement } from "react";
import { Platform } from "react-native";
import Svg, { G, Path, Rect, Text } from "react-native-svg";
import { attributesOf } from "./attributes";
import { SYSTEM_FONTS } from "./markup";
import type { Strip } from "./shapes";

const ELEMENTS = { path: Path, rect: Rect };
const FONT = Platform.select({
  ios: "Helvetica",
  android: "sans-serif",
  default: SYSTEM_FONTS,
});

interface DrawingProps {
  strip: Strip;
  width: number;
  scale: number;
}

/** One SVG a strip, because one tall SVG crashes Android and goes blank on iOS. */
export const Drawing = memo(function Drawing({
  strip,
  width,
  scale,
}: DrawingProps): ReactElement {
  // On phones react-native-svg cuts a size down to a whole number, which would leave gaps in the wires.
  const drawnWidth = Math.ceil(width * scale);
  const drawnHeight = Math.ceil(strip.height * scale);
  return (
    <Svg
      width={drawnWidth}
      height={drawnHeight}
      viewBox={`0 0 ${drawnWidth / scale} ${drawnHeight / scale}`}
      preserveAspectRatio="none"
    >
      <G fontFamily={FONT}>
        {strip.shapes.map((shape, index) => {
          if (shape.kind === "text") {
            return (
              <Text key={index} {...attributesOf(shape)}>
                {shape.text}
              </Text>
            );
          }
          const Element = ELEMENTS[shape.kind];
          return <Element key={index} {...attributesOf(shape)} />;
        })}
      </G>
    </Svg>
  );
});
