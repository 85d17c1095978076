import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { FlatList, Text } from "react-native";
import { LongList } from "./LongList";
import { InFrontContext } from "./Page";

const items = Array.from({ length: 100 }, (_, index) => ({ key: `r${index}` }));

const list = (isInFront) => (
  <InFrontContext value={isInFront}>
    <LongList
      items={items}
      renderItem={({ key }) => <Text>{key}</Text>}
      usualHeight={50}
      newKey="r80"
      header={<Text>header</Text>}
      footer={null}
    />
  </InFrontContext>
);

const layOut = (text, height) =>
  fireEvent(screen.getByText(text), "layout", {
    nativeEvent: { layout: { height } },
  });
const wait = (ms) => act(() => jest.advanceTimersByTime(ms));

let scrollToIndex;
beforeEach(() => {
  jest.useFakeTimers();
  scrollToIndex = jest.spyOn(FlatList.prototype, "scrollToIndex");
});
afterEach(() => {
  scrollToIndex.mockRestore();
  jest.useRealTimers();
});

test("a row lies under the header and the rows above, each as high as measured, or as usual", () => {
  render(list(false));
  layOut("header", 200);
  layOut("r0", 90);
  layOut("r0", 0);
  const { getItemLayout } = screen.UNSAFE_getByType(FlatList).props;
  expect(getItemLayout(items, 2)).toEqual({
    index: 2,
    offset: 340,
    length: 50,
  });
});

test("a new row is scrolled to once its page is in front, again when a row grows, and no more after a drag", () => {
  render(list(false));
  wait(100);
  expect(scrollToIndex).not.toHaveBeenCalled();
  screen.rerender(list(true));
  wait(100);
  layOut("r0", 90);
  fireEvent(screen.UNSAFE_getByType(FlatList), "scrollBeginDrag");
  layOut("r1", 90);
  expect(scrollToIndex.mock.calls.map(([{ index }]) => index)).toEqual([
    80, 80,
  ]);
});
