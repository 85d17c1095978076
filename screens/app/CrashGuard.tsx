import { Component, type ReactElement, type ReactNode } from "react";
import { useWords } from "i18n";
import { Message } from "./Message";

function CrashScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useWords();
  return (
    <Message
      title={t("common.crashTitle")}
      text={t("common.crashText")}
      action={{ label: t("common.crashAction"), onPress: onRestart }}
    />
  );
}

/** After a render error, mounts its children afresh, which returns to the systems list. */
export class CrashGuard extends Component<
  { children: ReactNode },
  { hasCrashed: boolean }
> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    return this.state.hasCrashed ? (
      <CrashScreen onRestart={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}
