import type { ReactElement } from "react";
import { Sheet } from "components/page/Page";
import { useWords } from "i18n";
import type { Category, Component } from "sizing";
import { ProductList } from "./ProductList";

interface PartPickerProps {
  categories: readonly Category[];
  onPick: (part: Component) => void;
  onClose: () => void;
}

export function PartPicker({
  categories,
  onPick,
  onClose,
}: PartPickerProps): ReactElement {
  const { t } = useWords();
  function pick(part: Component): void {
    onPick(part);
    onClose();
  }
  return (
    <Sheet title={t("library.title")} onClose={onClose}>
      <ProductList
        categories={categories}
        useLabel={t("library.pick")}
        onUse={pick}
      />
    </Sheet>
  );
}
