import {
  useContext,
  useEffect,
  useId,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import {
  Platform,
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type TextInputProps,
} from "react-native";
import { Line, Stack } from "components/layout";
import { ThemedText } from "components/ThemedText";
import { useWords } from "i18n";
import { FONTS } from "utils/fonts";
import { CORNERS, TOUCH_SIZE, usePalette } from "utils/theme";
import { useStableCallback } from "utils/useStableCallback";
import { FieldCaption, nameProps } from "./FieldCaption";
import { FieldOrderContext } from "./FieldOrder";
import { describedBy, FoldingHint, useFieldHint } from "./hints";
import type { FieldState } from "./useForm";
import { useShownError } from "./useShownError";

const LEAST_INPUT_WIDTH = 60;

export interface FieldProps
  extends
    FieldState,
    Pick<
      TextInputProps,
      | "keyboardType"
      | "placeholder"
      | "autoCapitalize"
      | "maxLength"
      | "multiline"
    > {
  label: string;
  /** For a table's cell: only screen readers get the label. */
  hideLabel?: boolean;
  unit?: string;
  /** Shows while the field has the focus or an error. */
  hint?: string;
  /** What the text was understood as, where that is not plain. */
  readAs?: string;
  /** The user has left the field, or let go of its slider. */
  onFinish?: () => void;
  /** Stands under a short input that shares the label's line. */
  slider?: ReactNode;
}

/**
 * So that typing replaces what is there. `selectTextOnFocus` does it on Android. On iOS it misses a tap,
 * and in a browser it acts a moment late, which can swallow a fast first key.
 */
function selectAll(input: TextInput, text: string): void {
  if (Platform.OS === "ios") input.setSelection(0, text.length);
  if (Platform.OS === "web") (input as unknown as HTMLInputElement).select();
}

export function Field({
  label,
  hideLabel,
  unit,
  hint,
  readAs,
  text,
  error,
  refusals,
  onFinish,
  slider,
  onChangeText,
  keyboardType,
  placeholder,
  autoCapitalize,
  maxLength,
  multiline,
}: FieldProps): ReactElement {
  const { t } = useWords();
  const palette = usePalette();
  const { fontScale, scale } = useWindowDimensions();
  // A fraction of a pixel is rounded anew whenever the field moves, and Android selects the text again at a new height.
  const minHeight = Math.ceil(TOUCH_SIZE * scale) / scale;
  const order = useContext(FieldOrderContext);
  const input = useRef<TextInput>(null);
  const captionId = useId();
  const errorId = useId();
  const [isFocused, setFocused] = useState(false);
  const shownError = useShownError(label, { text, error, refusals }, isFocused);
  const hasError = error !== null;
  const help = useFieldHint(hint, shownError !== null);
  const changeText = useStableCallback(onChangeText);
  const focus = useStableCallback(() => {
    if (input.current && !multiline) selectAll(input.current, text);
    help.show();
    setFocused(true);
  });
  const blur = useStableCallback(() => {
    setFocused(false);
    onFinish?.();
  });

  useEffect(
    () =>
      input.current
        ? order?.add({ input: input.current, hasError })
        : undefined,
    [order, hasError],
  );

  const isInline = Boolean(slider);
  const borderColor = shownError
    ? palette.error
    : isFocused
      ? palette.accent
      : palette.outline;
  const box = (
    <View
      // Flattened, Android would lay the input out again when content above it moves, and select its text mid-word.
      collapsable={false}
      style={[
        styles.box,
        { borderColor, backgroundColor: palette.card },
        isFocused && styles.focused,
        isInline && styles.inlineBox,
      ]}
    >
      <TextInput
        onChangeText={changeText}
        keyboardType={keyboardType}
        placeholder={placeholder}
        autoCapitalize={autoCapitalize}
        maxLength={maxLength}
        multiline={multiline}
        ref={input}
        value={text}
        {...nameProps({ id: captionId, label, unit })}
        {...describedBy({ id: errorId, text: shownError }, help)}
        aria-invalid={shownError !== null}
        autoCorrect={false}
        autoComplete="off"
        // On its side, Android would put a bare text box over the form and its answer.
        disableFullscreenUI
        selectTextOnFocus={Platform.OS !== "web" && !multiline}
        returnKeyType={multiline ? "default" : order ? "next" : "done"}
        inputAccessoryViewButtonLabel={t("common.next")}
        // React Native Web reads only the older prop.
        blurOnSubmit={!order}
        onSubmitEditing={() => {
          if (input.current) void order?.focusAfter(input.current);
        }}
        onFocus={focus}
        onBlur={blur}
        placeholderTextColor={palette.muted}
        style={[
          styles.input,
          !isInline && styles.filling,
          {
            color: palette.ink,
            minHeight,
            width: LEAST_INPUT_WIDTH * fontScale,
          },
          multiline && styles.lines,
        ]}
      />
      {unit ? (
        <ThemedText tone="muted" aria-hidden style={styles.unit}>
          {unit}
        </ThemedText>
      ) : null}
    </View>
  );
  const caption = (
    <FieldCaption
      id={captionId}
      label={label}
      unit={unit}
      isInline={isInline}
      isHidden={hideLabel}
    />
  );

  return (
    <Stack gap={slider ? 0 : 6}>
      {slider ? (
        <Line style={styles.inline}>
          {caption}
          {box}
        </Line>
      ) : (
        <>
          {caption}
          {box}
        </>
      )}
      {slider}
      {shownError ? (
        <ThemedText look="small" tone="error" role="alert" id={errorId}>
          {shownError}
        </ThemedText>
      ) : null}
      {readAs ? <ThemedText look="label">{readAs}</ThemedText> : null}
      <FoldingHint {...help.own} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    maxWidth: "100%",
    padding: 1,
    borderWidth: 1,
    borderRadius: CORNERS.field,
  },
  focused: { padding: 0, borderWidth: 2 },
  inlineBox: { minWidth: 120, justifyContent: "space-between" },
  filling: { flexGrow: 1 },
  input: {
    flexShrink: 1,
    minWidth: 0,
    paddingLeft: 12,
    paddingRight: 4,
    fontFamily: FONTS.regular,
    fontSize: 16,
    // The box shows the focus, in place of the browser's outline.
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  lines: { height: 110, paddingVertical: 10, textAlignVertical: "top" },
  unit: { flexShrink: 0, paddingRight: 12 },
  inline: { flexWrap: "wrap" },
});
