import { createContext } from "react";
import type { TextInput } from "react-native";

export interface OrderedField {
  input: TextInput;
  hasError: boolean;
}

/** The fields of one form, for "next" on the keyboard and for finding the first error. */
export interface FieldOrder {
  add(field: OrderedField): () => void;
  focusAfter(input: TextInput): Promise<void>;
  focusFirstError(): Promise<void>;
}

function positionOf(
  field: OrderedField,
): Promise<{ field: OrderedField; x: number; y: number }> {
  return new Promise((resolve) =>
    field.input.measureInWindow((x, y) => resolve({ field, x, y })),
  );
}

export function createFieldOrder(): FieldOrder {
  const fields = new Set<OrderedField>();

  // Fields come and go with folds and kinds, so their order is read from the screen.
  async function inReadingOrder(): Promise<OrderedField[]> {
    const positions = await Promise.all([...fields].map(positionOf));
    return positions
      .sort((a, b) => (Math.abs(a.y - b.y) > 24 ? a.y - b.y : a.x - b.x))
      .map(({ field }) => field);
  }

  return {
    add(field) {
      fields.add(field);
      return () => fields.delete(field);
    },
    async focusAfter(input) {
      const ordered = await inReadingOrder();
      const next =
        ordered[ordered.findIndex((field) => field.input === input) + 1];
      if (next) next.input.focus();
      else input.blur();
    },
    async focusFirstError() {
      (await inReadingOrder()).find((field) => field.hasError)?.input.focus();
    },
  };
}

export const FieldOrderContext = createContext<FieldOrder | null>(null);
