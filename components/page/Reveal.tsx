import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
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

/** A component of its own, so that nothing else redraws when the page comes to the front. */
export function OnceInFront({ run }: { run: () => void }): null {
  const isInFront = useContext(InFrontContext);
  const hasRun = useRef(false);
  const runLatest = useEffectEvent(run);

  useEffect(() => {
    if (!isInFront || hasRun.current) return undefined;
    // A page that comes back to the front is laid out a frame later.
    const frame = requestAnimationFrame(() => {
      hasRun.current = true;
      runLatest();
    });
    return () => cancelAnimationFrame(frame);
  }, [isInFront]);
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
  const scroll = useContext(ScrollContext);
  const row = useRef<View>(null);
  function show(): void {
    if (scroll?.current && row.current) scrollInto(scroll.current, row.current);
  }
  return (
    <View ref={row} collapsable={false}>
      {children}
      {isNew && <OnceInFront run={show} />}
    </View>
  );
}
