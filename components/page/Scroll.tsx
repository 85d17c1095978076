import type { ReactElement, ReactNode } from "react";
import { ScrollView } from "react-native";
import { pageStyles } from "./Page";

/** For a page without fields. It takes the keyboard focus, so that arrow keys can scroll plain text. */
export function Scroll({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={pageStyles.content}>
      {children}
    </ScrollView>
  );
}
