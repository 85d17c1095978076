import { useRef, type ReactElement } from "react";
import { isSecondClick } from "components/doubleTap";
import { TOUCH_SIZE, usePalette } from "utils/theme";
import type { SliderTrackProps } from "./SliderTrack";

/** The browser's own slider, which tells a scroll from a slide. The library's web version follows every touch. */
export function SliderTrack({
  label,
  notch,
  notches,
  onMove,
  onRelease,
}: SliderTrackProps): ReactElement {
  const { accent } = usePalette();
  const movedTo = useRef<number | null>(null);

  function release(): void {
    if (movedTo.current !== null) onRelease(movedTo.current);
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
        onMove(target.valueAsNumber);
      }}
      onMouseDown={(event) => {
        if (isSecondClick(event.nativeEvent)) event.preventDefault();
      }}
      onMouseUp={release}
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
