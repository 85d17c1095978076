import type { ReactElement } from "react";
import {
  deviceName,
  isTypicalFor,
  searchDevices,
  type Device,
} from "catalog/devices";
import { Card, Section, Stack } from "components/layout";
import { Sheet } from "components/page/Page";
import { Scroll } from "components/page/Scroll";
import { Fact } from "components/Row";
import { useWords } from "i18n";
import type { VesselType } from "sizing";

interface DeviceSheetProps {
  vesselType: VesselType;
  onChoose: (device: Device) => void;
  onClose: () => void;
}

/** Every typical device, with those for this kind of system first. */
export function DeviceSheet({
  vesselType,
  onChoose,
  onClose,
}: DeviceSheetProps): ReactElement {
  const { t, language, amount } = useWords();
  const devices = searchDevices("", language, vesselType);
  const isTypical = (device: Device): boolean =>
    isTypicalFor(device, vesselType);
  const others = devices.filter((device) => !isTypical(device));
  const rowOf = (device: Device): ReactElement => (
    <Card key={device.id} onPress={() => onChoose(device)}>
      <Fact
        label={deviceName(device, language)}
        value={amount(device.powerW, "W")}
      />
    </Card>
  );
  return (
    <Sheet title={t("devices.title")} onClose={onClose}>
      <Scroll>
        <Stack gap={6}>{devices.filter(isTypical).map(rowOf)}</Stack>
        {others.length > 0 && (
          <Section title={t("devices.others")}>
            <Stack gap={6}>{others.map(rowOf)}</Stack>
          </Section>
        )}
      </Scroll>
    </Sheet>
  );
}
