import type { ReactElement } from "react";
import { Sheet } from "components/page/Page";
import { useWords } from "i18n";
import type { Category, Component } from "sizing";
import { ComponentList } from "./ComponentList";

interface ComponentPickerProps {
  categories: readonly Category[];
  onPick: (component: Component) => void;
  onClose: () => void;
}

export function ComponentPicker({
  categories,
  onPick,
  onClose,
}: ComponentPickerProps): ReactElement {
  const { t } = useWords();
  function pick(component: Component): void {
    onPick(component);
    onClose();
  }
  return (
    <Sheet title={t("library.title")} onClose={onClose}>
      <ComponentList
        categories={categories}
        useLabel={t("library.pick")}
        onUse={pick}
      />
    </Sheet>
  );
}
