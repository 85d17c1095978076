import { useState, type ReactElement } from "react";
import {
  deviceName,
  isTypicalFor,
  searchDevices,
  type Device,
} from "catalog/devices";
import { ActionButton } from "components/buttons";
import { CheckRow } from "components/CheckRow";
import { Hint, Section, Stack } from "components/layout";
import { Sheet } from "components/page/Page";
import { Scroll } from "components/page/Scroll";
import { useWords } from "i18n";
import type { VesselType } from "sizing";

interface DeviceRowProps {
  device: Device;
  isTicked: boolean;
  onToggle: (device: Device) => void;
}

function DeviceRow({
  device,
  isTicked,
  onToggle,
}: DeviceRowProps): ReactElement {
  const { language, amount } = useWords();
  return (
    <CheckRow
      title={deviceName(device, language)}
      detail={amount(device.powerW, "W")}
      isTicked={isTicked}
      onToggle={() => onToggle(device)}
    />
  );
}

interface DeviceSheetProps {
  vesselType: VesselType;
  ticked?: readonly Device[];
  onChoose: (devices: [Device, ...Device[]]) => unknown;
  onClose: () => void;
}

/** Every typical device to tick, with those for this kind of system first. */
export function DeviceSheet({
  vesselType,
  ticked: startWith = [],
  onChoose,
  onClose,
}: DeviceSheetProps): ReactElement {
  const { t, language } = useWords();
  const [ticked, setTicked] = useState(startWith);
  const [first, ...rest] = ticked;
  const devices = searchDevices("", language, vesselType);
  const isTypical = (device: Device): boolean =>
    isTypicalFor(device, vesselType);
  const others = devices.filter((device) => !isTypical(device));
  const toggle = (device: Device): void =>
    setTicked((before) =>
      before.includes(device)
        ? before.filter((each) => each !== device)
        : [...before, device],
    );
  const rowOf = (device: Device): ReactElement => (
    <DeviceRow
      key={device.id}
      device={device}
      isTicked={ticked.includes(device)}
      onToggle={toggle}
    />
  );
  return (
    <Sheet
      title={t("devices.title")}
      onClose={onClose}
      footer={
        <ActionButton
          label={
            first ? `${t("common.next")} (${ticked.length})` : t("common.next")
          }
          look={first ? "filled" : "unavailable"}
          onPress={() => first && onChoose([first, ...rest])}
        />
      }
    >
      <Scroll>
        <Hint>{t("devices.tickHint")}</Hint>
        <Stack gap={0}>{devices.filter(isTypical).map(rowOf)}</Stack>
        {others.length > 0 && (
          <Section title={t("devices.others")}>
            <Stack gap={0}>{others.map(rowOf)}</Stack>
          </Section>
        )}
      </Scroll>
    </Sheet>
  );
}
