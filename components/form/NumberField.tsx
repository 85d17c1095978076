import { Children, type ReactElement, type ReactNode } from "react";
import { Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import { conversionText, unitLabel, useWords } from "i18n";
import type { Range } from "sizing";
import { Field, type FieldProps } from "./Field";
import type { NumberFieldState } from "./useForm";

export type NumberFieldProps = NumberFieldState &
  Pick<
    FieldProps,
    "label" | "hideLabel" | "hint" | "placeholder" | "onFinish" | "slider"
  >;

function keypadFor({ min, whole }: Range): FieldProps["keyboardType"] {
  // The iPhone's decimal pad has no minus sign.
  if (min < 0)
    return Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";
  return whole ? "number-pad" : "decimal-pad";
}

export function NumberField({
  rule,
  value: _value,
  ...field
}: NumberFieldProps): ReactElement {
  const words = useWords();
  return (
    <Field
      {...field}
      unit={unitLabel(words, rule.unit)}
      readAs={conversionText(words, field.text, rule)}
      keyboardType={keypadFor(rule.range)}
    />
  );
}

const LEAST_FIELD_WIDTH = 130;

/** Two fields side by side, or one under the other with large text. */
export function FieldPair({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.pair}>
      {Children.toArray(children).map((field) => (
        <View
          key={(field as ReactElement).key}
          style={[styles.half, { flexBasis: LEAST_FIELD_WIDTH * fontScale }]}
        >
          {field}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
  half: { flexGrow: 1, maxWidth: "100%" },
});
