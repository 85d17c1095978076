import { useState, type ReactElement } from "react";
import { deviceName, startUpOfferFor } from "catalog/devices";
import { ActionButton } from "components/buttons";
import { Notice } from "components/Notice";
import { facts, useWords } from "i18n";
import type { Draft } from "screens/editing/useDraft";
import type { Load } from "sizing";
import { powerIn, type LoadValues } from "./loadKind";

/** A load that is named like a fridge or heater is offered their start-up power. */
export function StartUpOffer({
  draft: { form, plan },
}: {
  draft: Draft<Load, LoadValues>;
}): ReactElement | null {
  const { t, language, amount, amps, percent } = useWords();
  const { values } = form;
  const [takenW, setTakenW] = useState<number | null>(null);
  if (takenW !== null && takenW === values.peakW)
    return <Notice severity="note" text={t("devices.typical")} />;

  const powerW = powerIn(values, plan);
  const offer =
    powerW !== null &&
    startUpOfferFor({ ...values, powerW }, plan.system.voltage);
  if (!offer) return null;
  const { peakW, makerFuseA, dropLimitPct } = offer.changes;
  const figures = facts(
    amount(peakW, "W"),
    makerFuseA !== values.makerFuseA &&
      `${t("circuit.fuse")} ${amps(makerFuseA)}`,
    dropLimitPct !== values.dropLimitPct &&
      t("circuit.limit", { limit: percent(dropLimitPct) }),
  );
  return (
    <Notice
      severity="note"
      about={deviceName(offer.device, language)}
      text={t("devices.startsHigher")}
    >
      <ActionButton
        compact
        look="outlined"
        label={t("devices.useStartUp", { figures })}
        onPress={() => {
          form.set(offer.changes);
          setTakenW(peakW);
        }}
      />
    </Notice>
  );
}
