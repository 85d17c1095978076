import { render, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { Drawing } from "./Drawing";
import { strip } from "./shapes";

test.each([0.4, 2.5 / 3, 1, 1.35])(
  "at a scale of %d, the native view holds all of its strip, unstretched",
  (scale) => {
    render(<Drawing strip={strip(55, [])} width={541} scale={scale} />);
    const [{ props }] = screen.UNSAFE_root.findAll(
      ({ type }) => typeof type === "string" && type.startsWith("RNSVGSvgView"),
    );
    const { width, height } = StyleSheet.flatten(props.style);
    expect(width).toBeGreaterThanOrEqual(541 * scale);
    expect(height).toBeGreaterThanOrEqual(55 * scale);
    expect(width / props.vbWidth).toBeCloseTo(scale, 6);
    expect(height / props.vbHeight).toBeCloseTo(scale, 6);
  },
);
