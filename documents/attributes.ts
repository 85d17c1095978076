import type { Shape } from "./shapes";

/** A shape's SVG attributes, under their React names. */
export function attributesOf(shape: Shape): Record<string, string | number> {
  switch (shape.kind) {
    case "text":
      return {
        x: shape.x,
        y: shape.y,
        fill: shape.color,
        fontSize: shape.size,
        fontWeight: shape.bold ? "bold" : "normal",
        textAnchor: shape.anchor,
      };
    case "path":
      return {
        d: shape.d,
        fill: "none",
        stroke: shape.color,
        strokeWidth: shape.weight,
        ...(shape.dashes && { strokeDasharray: shape.dashes }),
        ...((shape.x || shape.y) && {
          transform: `translate(${shape.x} ${shape.y})`,
        }),
      };
    case "rect": {
      const { x, y, width, height, fill } = shape;
      return {
        x,
        y,
        width,
        height,
        fill,
        rx: shape.radius,
        stroke: shape.color,
        strokeWidth: shape.weight,
      };
    }
  }
}
