import { memo, type ReactElement } from "react";
import { Platform } from "react-native";
import Svg, { G, Path, Rect, Text } from "react-native-svg";
import { attributesOf } from "./attributes";
import { SYSTEM_FONTS } from "./markup";
import type { Block } from "./shapes";

const ELEMENTS = { path: Path, rect: Rect };
const FONT = Platform.select({
  ios: "Helvetica",
  android: "sans-serif",
  default: SYSTEM_FONTS,
});

interface DrawingProps {
  block: Block;
  width: number;
  scale: number;
}

/** One SVG a block, because one tall SVG crashes Android and goes blank on iOS. */
export const Drawing = memo(function Drawing({
  block,
  width,
  scale,
}: DrawingProps): ReactElement {
  return (
    <Svg
      width={width * scale}
      height={block.height * scale}
      viewBox={`0 0 ${width} ${block.height}`}
      preserveAspectRatio="none"
    >
      <G fontFamily={FONT}>
        {block.shapes.map((shape, index) => {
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
