import { useRef, type ReactElement, type ReactNode } from "react";
import {
  FlatList,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from "react-native";
import { pageStyles } from "./Page";
import { OnceInFront } from "./Reveal";

/** Fills a screen under its card. */
const FIRST_ROWS = 10;
/** An ordinary list is drawn whole, so that none of its rows waits for idle time. */
const MOST_DRAWN_WHOLE = 20;
/** The screen, and one each above and below it. */
const SCREENS_DRAWN = 3;
/** A new row stops this far down the screen, clear of a toast. */
const NEW_ROW_AT = 0.75;
/** For this long a new row is kept in view, while the rows around it take their real heights. */
const SETTLE_MS = 1000;
const HEADER = "header";

interface LongListProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactNode;
  /** Stands in for a row that has not been drawn yet. */
  usualHeight: number;
  /** The row to scroll to, once, as soon as its page is in front. */
  newKey?: string;
  header: ReactNode;
  footer: ReactNode;
}

/**
 * Draws only the rows near the screen. It keeps their heights itself, because
 * a FlatList cannot jump to a row that it has not measured.
 */
export function LongList<Item extends { key: string }>({
  items,
  renderItem,
  usualHeight,
  newKey,
  header,
  footer,
}: LongListProps<Item>): ReactElement {
  const list = useRef<FlatList<Item>>(null);
  const heights = useRef(new Map<string, number>());
  const following = useRef<ReturnType<typeof setTimeout>>(undefined);

  const heightOf = (key: string): number =>
    heights.current.get(key) ?? usualHeight;

  function layoutOf(
    _items: unknown,
    index: number,
  ): { index: number; offset: number; length: number } {
    let offset = heightOf(HEADER);
    for (const { key } of items.slice(0, index)) offset += heightOf(key);
    return { index, offset, length: heightOf(items[index]?.key ?? "") };
  }

  function followNewRow(): void {
    if (following.current === undefined) return;
    const index = items.findIndex(({ key }) => key === newKey);
    if (index < 0) return;
    list.current?.scrollToIndex({
      index,
      viewPosition: NEW_ROW_AT,
      animated: false,
    });
  }

  function stopFollowing(): void {
    clearTimeout(following.current);
    following.current = undefined;
  }

  function showNewRow(): void {
    stopFollowing();
    following.current = setTimeout(stopFollowing, SETTLE_MS);
    followNewRow();
  }

  function measure(key: string, { nativeEvent }: LayoutChangeEvent): void {
    const { height } = nativeEvent.layout;
    // A covered page can report no size.
    if (height === 0 || height === heightOf(key)) return;
    heights.current.set(key, height);
    followNewRow();
  }

  return (
    <>
      <FlatList
        ref={list}
        data={items}
        renderItem={({ item }) => (
          <View onLayout={(event) => measure(item.key, event)}>
            {renderItem(item)}
          </View>
        )}
        getItemLayout={layoutOf}
        initialNumToRender={
          items.length > MOST_DRAWN_WHOLE ? FIRST_ROWS : MOST_DRAWN_WHOLE
        }
        windowSize={SCREENS_DRAWN}
        onLayout={followNewRow}
        onScrollBeginDrag={stopFollowing}
        tabIndex={0}
        contentContainerStyle={[pageStyles.content, styles.gapless]}
        ListHeaderComponentStyle={items.length === 0 && styles.header}
        ListHeaderComponent={
          <View
            style={styles.header}
            onLayout={(event) => measure(HEADER, event)}
          >
            {header}
          </View>
        }
        ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      />
      {newKey && <OnceInFront key={newKey} run={showNewRow} />}
    </>
  );
}

const { gap } = pageStyles.content;
const styles = StyleSheet.create({
  gapless: { gap: 0 },
  header: { gap, flexGrow: 1 },
  footer: { gap, paddingTop: gap },
});
