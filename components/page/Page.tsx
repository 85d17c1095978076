import { NavigationContext } from "@react-navigation/native";
import {
  createContext,
  useContext,
  useEffect,
  type ReactElement,
  type ReactNode,
} from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { GUTTER, MAX_CONTENT_WIDTH, usePalette } from "utils/theme";
import { Dialog } from "./Dialog";
import { useMessages } from "./messages";
import { Overlay } from "./Overlay";
import { TitleBar, type TitleBarProps } from "./TitleBar";
import { ToastView } from "./ToastView";
import { useReaderFocus } from "./useReaderFocus";

/** Whether a page is the one in front, which shows the toast and the dialog. */
export const InFrontContext = createContext(true);

interface FrameProps extends TitleBarProps {
  /** Stays in view under the content. */
  footer?: ReactNode;
  children: ReactNode;
}

function Frame({
  footer,
  children,
  isCovered,
  ...titleBar
}: FrameProps & { isCovered?: boolean }): ReactElement {
  const backgroundColor = usePalette().page;
  const isFocused = useContext(InFrontContext);
  return (
    <SafeAreaView
      style={[styles.fill, { backgroundColor }]}
      importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
    >
      <View style={styles.column}>
        <TitleBar {...titleBar} />
        <View style={styles.fill}>
          {children}
          {isFocused && !isCovered && <ToastView />}
        </View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </SafeAreaView>
  );
}

/** iOS gestures act on the screen under an overlay: pulling down a picker would close its editor. */
function useNoGestureWhile(isCovered: boolean): void {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (!isCovered) return undefined;
    navigation?.setOptions({ gestureEnabled: false });
    return () => navigation?.setOptions({ gestureEnabled: true });
  }, [isCovered, navigation]);
}

/** A screen. `sheet` is a `Sheet` that covers it for a moment. */
export function Page({
  sheet,
  ...frame
}: FrameProps & { sheet?: ReactNode }): ReactElement {
  const isFocused = useContext(InFrontContext);
  const question = useMessages((messages) =>
    isFocused ? messages.question : null,
  );
  const isCovered = Boolean(sheet || question);
  useNoGestureWhile(isCovered);
  return (
    <View role="main" style={styles.fill}>
      <Frame {...frame} isCovered={isCovered} />
      {sheet}
      {question && <Dialog {...question} />}
    </View>
  );
}

export function Sheet(
  props: FrameProps & { onClose: () => void },
): ReactElement {
  const titleRef = useReaderFocus(props.title);
  const isAsking = useMessages(({ question }) => question !== null);
  return (
    <Overlay label={props.title} onDismiss={props.onClose}>
      <Frame {...props} titleRef={titleRef} isCovered={isAsking} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    flex: 1,
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: "center",
  },
  footer: {
    paddingHorizontal: GUTTER,
    paddingTop: 8,
    paddingBottom: 12,
    gap: 4,
  },
});

/** The padding and spacing of whatever scrolls in a page. */
export const pageStyles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: GUTTER,
    paddingTop: 4,
    paddingBottom: 24,
    gap: 12,
  },
  pinned: { paddingHorizontal: GUTTER, paddingBottom: 10 },
});
