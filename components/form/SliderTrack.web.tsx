import { useRef, type ReactElement } from "react";
import { isSecondClick } from "components/doubleTap";
import { TOUCH_SIZE, usePalette } from "utils/theme";
import { useSlide, type SliderTrackProps } from "./useSlide";

/** The browser's own slider, whose thumb stays where `value` says. The library's web version follows a scrolling finger. */
export function SliderTrack(props: SliderTrackProps): ReactElement {
  const { label, notch, notches } = props;
  const { accent } = usePalette();
  const slide = useSlide(props);
  const movedTo = useRef<number | null>(null);

  function release(): void {
    if (movedTo.current === null) slide.cancel();
    else slide.release(movedTo.current);
    movedTo.current = null;
  }

  return (
    <input
      type="range"
      aria-hidden
      tabIndex={-1}
      data-testid={`slider:${label}`}
      min={1}
      max={notches}
      value={notch}
      onChange={({ target }) => {
        movedTo.current = target.valueAsNumber;
        slide.move(target.valueAsNumber);
      }}
      onMouseDown={(event) => {
        if (isSecondClick(event.nativeEvent)) event.preventDefault();
      }}
      onMouseUp={release}
      onTouchStart={slide.onTouchStart}
      onTouchMove={slide.onTouchMove}
      onTouchEnd={release}
      onTouchCancel={release}
      onKeyUp={release}
      style={{
        height: TOUCH_SIZE,
        margin: 0,
        accentColor: accent,
        colorScheme: "light dark",
        background: "none",
        cursor: "pointer",
      }}
    />
  );
}
