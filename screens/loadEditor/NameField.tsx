import { useState, type ReactElement } from "react";
import { Keyboard, StyleSheet } from "react-native";
import {
  deviceName,
  findDevice,
  isSearchFor,
  searchDevices,
  type Device,
} from "catalog/devices";
import { ActionButton } from "components/buttons";
import { Field } from "components/form/Field";
import { Icon } from "components/Icon";
import { Hint, Line, Stack } from "components/layout";
import { Touchable } from "components/Touchable";
import { ThemedText } from "components/ThemedText";
import { facts, useWords } from "i18n";
import type { Plan } from "sizing";
import { useStableCallback } from "utils/useStableCallback";
import { nameOfDevice } from "./deviceLoads";
import { DeviceSheet } from "./DeviceSheet";
import type { LoadDraft } from "./loadKind";
import { drawsDirectly } from "./loadValues";

const MOST_OFFERS = 3;
/** What a device fills in, also where the user has emptied the field or left no number in it. */
const FIGURES = [
  ["amount", "amountUnit"],
  ["peak", "peakUnit"],
  ["hoursPerDay"],
  ["dutyPct"],
  ["makerFuseA"],
  ["dropLimitPct"],
] as const;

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
  draft: LoadDraft;
  /** As it is stored, without this load. */
  plan: Plan;
  /** Takes over when more than one device is ticked. Without it there is no list to tick. */
  onSeveral?: (devices: readonly Device[]) => unknown;
}

/** A load's name. A new one is offered the typical devices that it matches. */
export function NameField({
  draft: { form, cover, isNew },
  plan,
  onSeveral,
}: NameFieldProps): ReactElement {
  const words = useWords();
  const { t, language, amount } = words;
  const { vesselType } = plan.system;
  const { values } = form;
  const [typed, setTyped] = useState({ text: "", isSearch: false });
  const name = form.name();
  const offers =
    isNew && typed.isSearch && typed.text.trim()
      ? searchDevices(typed.text, language, vesselType).slice(0, MOST_OFFERS)
      : [];
  const isTypical =
    values.amountUnit === "W" &&
    values.amount === findDevice(values.deviceId)?.powerW;

  // Its figures follow from `deviceId`, wherever the user has typed none.
  const choose = useStableCallback((device: Device) => {
    const isOwnName =
      typed.text.trim() !== "" && !isSearchFor(typed.text, device, language);
    // An inverter is chosen by its rating, and a DC current says nothing of a mains appliance.
    const replacesAmount =
      device.kind === "inverter" ||
      (!drawsDirectly(device) && values.amountUnit === "A");
    if (replacesAmount) form.forget("amount", "amountUnit");
    if (values.deviceId) form.forget("madeForV");
    for (const [key, ...unit] of FIGURES)
      if (values[key] === null || !form.isValid(key)) form.forget(key, ...unit);
    form.set({
      deviceId: device.id,
      kind: device.kind,
      ...(!isOwnName && { name: nameOfDevice(device, plan, words) }),
    });
    setTyped({ text: isOwnName ? typed.text : "", isSearch: false });
    cover(null);
    Keyboard.dismiss();
  });
  const chooseTicked = useStableCallback((devices: [Device, ...Device[]]) =>
    devices.length > 1 ? onSeveral?.(devices) : choose(devices[0]),
  );
  const showAll = useStableCallback(() =>
    cover(
      <DeviceSheet
        vesselType={vesselType}
        onChoose={chooseTicked}
        onClose={() => cover(null)}
      />,
    ),
  );
  const hasList = isNew && onSeveral;

  return (
    <Stack
      gap={hasList && offers.length === 0 ? 0 : 8}
      style={hasList && styles.field}
    >
      <Field
        {...name}
        label={t("common.name")}
        onChangeText={(text) => {
          name.onChangeText(text);
          setTyped({ text, isSearch: true });
        }}
      />
      {(hasList || offers.length > 0) && (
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
          {hasList && <ListLink onPress={showAll} />}
        </Line>
      )}
      {isTypical && (
        <Line gap={6} style={[styles.typical, hasList && styles.underLink]}>
          <Icon name="note" size={18} tone="muted" />
          <Hint>{t("devices.typical")}</Hint>
        </Line>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // The link's own height already keeps the next field clear.
  field: { marginBottom: -16 },
  offers: { flexWrap: "wrap" },
  link: { flexDirection: "row", alignItems: "center", gap: 6, paddingRight: 6 },
  typical: { alignItems: "flex-start" },
  underLink: { marginBottom: 14 },
});
