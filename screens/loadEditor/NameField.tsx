import { useState, type ReactElement } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { deviceName, searchDevices, type Device } from "catalog/devices";
import { ActionButton } from "components/buttons";
import { Field } from "components/form/Field";
import { Icon } from "components/Icon";
import { Hint, Line, Stack } from "components/layout";
import { Touchable } from "components/Touchable";
import { ThemedText } from "components/ThemedText";
import { facts, useWords } from "i18n";
import type { Draft } from "screens/editing/useDraft";
import type { Load, Plan } from "sizing";
import { useStableCallback } from "utils/useStableCallback";
import { DeviceSheet } from "./DeviceSheet";
import { valuesOfDevice } from "./deviceValues";
import type { LoadValues } from "./loadKind";

const MOST_OFFERS = 3;

function ListLink({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useWords();
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Icon name="list" size={20} tone="accent" />
      <ThemedText look="label" tone="accent">
        {t("devices.title")}
      </ThemedText>
    </Touchable>
  );
}

interface NameFieldProps {
  draft: Draft<Load, LoadValues>;
  /** As it is stored, without this load. */
  plan: Plan;
}

/** A new load's name, with the typical devices that it matches. */
export function NameField({
  draft: { form, cover },
  plan,
}: NameFieldProps): ReactElement {
  const words = useWords();
  const { t, language, amount } = words;
  const { vesselType } = plan.system;
  const [query, setQuery] = useState("");
  const [filled, setFilled] = useState<Partial<LoadValues> | null>(null);
  const name = form.name();
  const offers = query.trim()
    ? searchDevices(query, language, vesselType).slice(0, MOST_OFFERS)
    : [];

  const choose = useStableCallback((device: Device) => {
    const values = valuesOfDevice(device, plan, words);
    const earlier = Object.keys(filled ?? {}) as (keyof LoadValues)[];
    form.forget(...earlier.filter((key) => form.values[key] === filled?.[key]));
    form.set(values);
    setFilled(values);
    setQuery("");
    cover(null);
    Keyboard.dismiss();
  });
  const showAll = useStableCallback(() =>
    cover(
      <DeviceSheet
        vesselType={vesselType}
        onChoose={choose}
        onClose={() => cover(null)}
      />,
    ),
  );

  return (
    <Stack gap={offers.length > 0 ? 8 : 0} style={styles.field}>
      <Field
        {...name}
        label={t("common.name")}
        onChangeText={(text) => {
          name.onChangeText(text);
          setQuery(text);
        }}
      />
      <Line gap={6} style={styles.offers}>
        {offers.map((device) => (
          <ActionButton
            key={device.id}
            compact
            look="outlined"
            label={facts(
              deviceName(device, language),
              amount(device.powerW, "W"),
            )}
            onPress={() => choose(device)}
          />
        ))}
        <ListLink onPress={showAll} />
      </Line>
      {filled && filled.amount === form.values.amount && (
        <Line gap={6} style={styles.typical}>
          <Icon name="note" size={18} tone="muted" />
          <Hint>{t("devices.typical")}</Hint>
        </Line>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // The link's own height already keeps the next field clear.
  field: { marginBottom: -10 },
  offers: { flexWrap: "wrap" },
  link: { flexDirection: "row", alignItems: "center", gap: 6, paddingRight: 6 },
  typical: { alignItems: "flex-start", marginBottom: 10 },
});
