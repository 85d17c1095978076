import Slider from "@react-native-community/slider";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { TOUCH_SIZE, usePalette } from "utils/theme";
import { useSlide, type SliderTrackProps } from "./useSlide";

/** The number field serves keyboards and screen readers, so the track is hidden from them. */
export function SliderTrack(props: SliderTrackProps): ReactElement {
  const palette = usePalette();
  const slide = useSlide(props);
  // The thumb follows `value` only when that changes, so putting it back takes a new slider.
  const [resets, setResets] = useState(0);
  return (
    <View
      aria-hidden
      testID={`slider:${props.label}`}
      onTouchStart={slide.onTouchStart}
      onTouchMove={slide.onTouchMove}
    >
      <Slider
        key={resets}
        minimumValue={1}
        maximumValue={props.notches}
        step={1}
        tapToSeek
        value={props.notch}
        onValueChange={slide.move}
        onSlidingComplete={(at) => {
          if (!slide.release(at)) setResets(resets + 1);
        }}
        minimumTrackTintColor={palette.accent}
        maximumTrackTintColor={palette.outline}
        thumbTintColor={palette.accent}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: TOUCH_SIZE } });
