import { useState, type ReactElement } from "react";
import { deviceName, isNamedLikeMotor, startUpOfferFor } from "catalog/devices";
import { ActionButton } from "components/buttons";
import { Notice } from "components/Notice";
import { facts, useWords } from "i18n";
import { hasCircuit } from "sizing";
import type { LoadDraft } from "./loadKind";
import { voltageOf, wattsOf } from "./loadValues";

/** What a load's name suggests: the motor kind for a windlass, and a start-up power for a fridge or heater. */
export function NameOffer({
  draft: { form, plan },
}: {
  draft: LoadDraft;
}): ReactElement | null {
  const { t, language, amount, amps, percent } = useWords();
  const { values } = form;
  const [takenW, setTakenW] = useState<number | null>(null);
  if (values.kind === "dc" && isNamedLikeMotor(values.name))
    return (
      <Notice severity="note" text={t("devices.likeMotor")}>
        <ActionButton
          compact
          look="outlined"
          label={t("devices.useMotor")}
          onPress={() => form.set({ kind: "motor" })}
        />
      </Notice>
    );

  const powerW = wattsOf(values, plan);
  const peakW = wattsOf(values, plan, "peak");
  if (takenW !== null && takenW === peakW)
    return <Notice severity="note" text={t("devices.typical")} />;
  const offer =
    powerW !== null &&
    form.isValid("peak") &&
    startUpOfferFor({ ...values, powerW, peakW }, voltageOf(values, plan));
  if (!offer) return null;
  const { peakW: peak, makerFuseA, dropLimitPct } = offer.changes;
  const figures = facts(
    amount(peak, "W"),
    makerFuseA !== values.makerFuseA &&
      `${t("circuit.fuse")} ${amps(makerFuseA)}`,
    dropLimitPct !== values.dropLimitPct &&
      t("circuit.limit", { limit: percent(dropLimitPct) }),
  );
  return (
    <Notice
      severity="note"
      about={deviceName(offer.device, language)}
      text={t(hasCircuit(values) ? "devices.startsHigher" : "devices.surges")}
    >
      <ActionButton
        compact
        look="outlined"
        label={t("devices.useStartUp", { figures })}
        onPress={() => {
          form.set({ peak, peakUnit: "W", makerFuseA, dropLimitPct });
          setTakenW(peak);
        }}
      />
    </Notice>
  );
}
