import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from "react";
import { View, type ScrollView } from "react-native";
import { InFrontContext } from "./Page";

const MARGIN = 24;

/** The scroll view that a row stands in. */
export const ScrollContext = createContext<RefObject<ScrollView | null> | null>(
  null,
);

/** The last row that was added while its list was mounted. */
export function useNewRowId(rows: readonly { id: string }[]): string | null {
  const [seen, setSeen] = useState({ rows, newId: null as string | null });
  const known = new Set(seen.rows.map(({ id }) => id));
  const added = rows.filter(({ id }) => !known.has(id)).at(-1);
  if (added || rows.length < seen.rows.length)
    setSeen({ rows, newId: added?.id ?? null });
  return seen.newId;
}

function scrollInto(scroll: ScrollView, row: View): void {
  // React Native's types leave out this method.
  const content = (
    scroll as ScrollView & { getInnerViewRef(): View }
  ).getInnerViewRef();
  scroll.getNativeScrollRef()?.measureInWindow((_x, top, _width, height) =>
    row.measureInWindow((_rowX, rowTop, _rowWidth, rowHeight) => {
      if (rowTop >= top && rowTop + rowHeight <= top + height) return;
      row.measureLayout(content, (_left, y) =>
        scroll.scrollTo({
          y: Math.max(0, Math.min(y, y + rowHeight + MARGIN - height)),
        }),
      );
    }),
  );
}

/** Only the new row has one, so that the others do not redraw when their page comes to the front. */
function ScrollTo({ row }: { row: RefObject<View | null> }): null {
  const scroll = useContext(ScrollContext);
  const isInFront = useContext(InFrontContext);
  const wasShown = useRef(false);

  useEffect(() => {
    if (!isInFront || wasShown.current) return undefined;
    // A page that comes back to the front is laid out a frame later.
    const frame = requestAnimationFrame(() => {
      wasShown.current = true;
      if (scroll?.current && row.current)
        scrollInto(scroll.current, row.current);
    });
    return () => cancelAnimationFrame(frame);
  }, [isInFront, scroll, row]);
  return null;
}

/** Scrolls a new row of a `Scroll` or a `FormScroll` into view, once, as soon as its page is in front. */
export function Reveal({
  isNew,
  children,
}: {
  isNew: boolean;
  children: ReactNode;
}): ReactElement {
  const row = useRef<View>(null);
  return (
    <View ref={row} collapsable={false}>
      {children}
      {isNew && <ScrollTo row={row} />}
    </View>
  );
}
