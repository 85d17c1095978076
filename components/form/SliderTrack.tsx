import Slider from "@react-native-community/slider";
import { useRef, useState, type ReactElement } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import { isSecondTouch, touchOf } from "components/doubleTap";
import { TOUCH_SIZE, usePalette } from "utils/theme";

/** Less than a scroll view waits for, so that a touch has its heading before either takes it. */
const HEADING_DISTANCE = 4;

export interface SliderTrackProps {
  label: string;
  /** The slider takes a value of 0 for "no value", so notches count from 1. */
  notch: number;
  notches: number;
  onMove: (notch: number) => void;
  onRelease: (notch: number) => void;
}

interface Gesture {
  x: number;
  y: number;
  meaning: "undecided" | "slide" | "stray";
}

/**
 * The number field serves keyboards and screen readers, so the track is hidden from them.
 * On iOS a scroll that starts on the thumb moves it a little, and then reports that as a finished slide.
 */
export function SliderTrack({
  label,
  notch,
  notches,
  onMove,
  onRelease,
}: SliderTrackProps): ReactElement {
  const palette = usePalette();
  const gesture = useRef<Gesture | null>(null);
  // The thumb follows `value` only when that changes, so putting it back takes a new slider.
  const [resets, setResets] = useState(0);

  function begin(event: GestureResponderEvent): void {
    const touch = touchOf(event);
    const meaning = isSecondTouch(touch) ? "stray" : "undecided";
    gesture.current = { ...touch, meaning };
  }

  function steer(event: GestureResponderEvent): void {
    const start = gesture.current;
    if (start?.meaning !== "undecided") return;
    const { x, y } = touchOf(event);
    const [across, down] = [Math.abs(x - start.x), Math.abs(y - start.y)];
    if (Math.max(across, down) >= HEADING_DISTANCE)
      start.meaning = across > down ? "slide" : "stray";
  }

  function move(to: number): void {
    if ((gesture.current?.meaning ?? "slide") === "slide") onMove(to);
  }

  function release(at: number): void {
    const meaning = gesture.current?.meaning ?? "slide";
    gesture.current = null;
    if (meaning === "slide") onRelease(at);
    else if (at === notch) return;
    else if (meaning === "undecided") onRelease(at);
    else setResets(resets + 1);
  }

  return (
    <View
      aria-hidden
      testID={`slider:${label}`}
      onTouchStart={begin}
      onTouchMove={steer}
    >
      <Slider
        key={resets}
        minimumValue={1}
        maximumValue={notches}
        step={1}
        tapToSeek
        value={notch}
        onValueChange={move}
        onSlidingComplete={release}
        minimumTrackTintColor={palette.accent}
        maximumTrackTintColor={palette.outline}
        thumbTintColor={palette.accent}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: TOUCH_SIZE } });
