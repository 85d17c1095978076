import { useRef, type ReactElement, type ReactNode } from "react";
import { ScrollView } from "react-native";
import { pageStyles } from "./Page";
import { ScrollContext } from "./Reveal";

/** For a page without fields. It takes the keyboard focus, so that arrow keys can scroll plain text. */
export function Scroll({ children }: { children: ReactNode }): ReactElement {
  const scroll = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scroll}
      tabIndex={0}
      contentContainerStyle={pageStyles.content}
    >
      <ScrollContext value={scroll}>{children}</ScrollContext>
    </ScrollView>
  );
}
