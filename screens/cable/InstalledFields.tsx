import { useState, type ReactElement } from "react";
import { NumberField } from "components/form/NumberField";
import { Divider, Hint, Stack } from "components/layout";
import { Reveal } from "components/page/Reveal";
import { Choice } from "components/Segments";
import { useWords } from "i18n";
import {
  breakingGivenAt,
  isInstalled,
  NO_OWN_FUSE,
  sizeByLabel,
  type Cable,
} from "sizing";
import type { CableForm } from "./cableForm";
import { Link, Stepper, WireStepper } from "./steppers";
import { fuseStepsFrom, stepsFrom } from "./steps";

const FUSINGS = ["oneFuse", "fuseEach"] as const;

/** Whether the user has said what is there. An own wire may also stand alone, and is then still to buy. */
export function hasOwnParts(cable: Cable): boolean {
  return cable.ownWire !== null || isInstalled(cable);
}

function InstalledWire({
  cable: { fields, circuit },
}: {
  cable: CableForm;
}): ReactElement | null {
  const words = useWords();
  const { t } = words;
  const { ownWire, wireComponentId } = fields.values;
  const size =
    circuit?.chosenSize ?? (ownWire && sizeByLabel(ownWire, "standard"));
  const isApps = ownWire === null && wireComponentId === null;
  const isThere = isInstalled(fields.values) && size && size.label === ownWire;
  return (
    <Stack gap={0}>
      <WireStepper
        label={t(isThere ? "ownWire.wire" : "ownWire.wireToBuy")}
        text={words.wire(size || null)}
        steps={size ? stepsFrom(size) : {}}
        onChange={(label) =>
          fields.set({ ownWire: label, wireComponentId: null })
        }
      />
      {isApps && <Hint>{t("ownWire.followsFuse")}</Hint>}
    </Stack>
  );
}

function InstalledFuse({
  cable: { fields, circuit },
}: {
  cable: CableForm;
}): ReactElement {
  const words = useWords();
  const { t } = words;
  const { ownFuseA, cables, fusePerCable } = fields.values;
  const field = fields.number("ownFuseA");
  // The 0 of "0.5" must not turn into "None" under the user's fingers.
  const [isTyping, setTyping] = useState(false);
  const label = t(
    cables > 1 && fusePerCable ? "ownWire.eachFuse" : "ownWire.fuse",
  );
  const none = t("circuit.noFuse");

  /** What was known of the fuse before says nothing of another. The wire stays what it was. */
  function change(changes?: Partial<Cable>): void {
    setTyping(!changes);
    fields.set({
      installed: isInstalled(fields.values),
      ownBreakingA: null,
      ownFuseV: null,
      fuseComponentId: null,
      ...changes,
    });
  }
  const stepTo = (
    ratingA: number | undefined,
  ): { result?: string; take(): void } => ({
    result:
      ratingA === undefined
        ? undefined
        : ratingA > 0
          ? words.amps(ratingA)
          : none,
    take: () => change({ ownFuseA: ratingA }),
  });
  const { smallerA, largerA } = fuseStepsFrom(ownFuseA ?? circuit?.fuseA ?? 0);
  return (
    <Stepper
      label={label}
      less={{ label: t("ownWire.smallerFuse"), ...stepTo(smallerA) }}
      more={{ label: t("ownWire.largerFuse"), ...stepTo(largerA) }}
      link={<Link label={none} onPress={() => change({ ownFuseA: 0 })} />}
    >
      <NumberField
        {...field}
        hideLabel
        label={label}
        placeholder={t("ownWire.toBuy")}
        text={ownFuseA === 0 && !isTyping && !field.error ? none : field.text}
        onChangeText={(text) => {
          change();
          field.onChangeText(text);
        }}
        onFinish={() => setTyping(false)}
      />
    </Stepper>
  );
}

function InstalledParts({ cable }: { cable: CableForm }): ReactElement {
  const { t } = useWords();
  const { draft, fields, circuit, isArray } = cable;
  const { insulation, ownFuseA, cables, fusePerCable } = fields.values;
  const isAtBattery = Boolean(
    ownFuseA && circuit?.run.fuseRequirement.breakingA,
  );
  const breaking = fields.number("ownBreakingA");
  const leaveToApp = (): void =>
    fields.set({
      ownWire: null,
      wireComponentId: null,
      ...NO_OWN_FUSE,
      fuseComponentId: null,
      installed: false,
      ...(insulation === draft.plan.system.insulation && { insulation: null }),
    });
  return (
    <Stack gap={10}>
      <Divider />
      <InstalledWire cable={cable} />
      {!isArray && cables > 1 && (
        <Choice
          label={t("ownWire.fuses")}
          options={FUSINGS}
          labelOf={(option) => t(`ownWire.${option}`)}
          value={fusePerCable ? "fuseEach" : "oneFuse"}
          onChange={(option) =>
            fields.set({ fusePerCable: option === "fuseEach" })
          }
        />
      )}
      {!isArray && <InstalledFuse cable={cable} />}
      {(isAtBattery || !fields.isValid("ownBreakingA")) && (
        <NumberField
          label={t("ownWire.breaking")}
          hint={t("ownWire.breakingHint")}
          placeholder={t("ownWire.unknown")}
          {...breaking}
          onChangeText={(text) => {
            if (circuit) fields.set(breakingGivenAt(circuit.run));
            breaking.onChangeText(text);
          }}
        />
      )}
      <Link label={t("ownWire.back")} onPress={leaveToApp} />
    </Stack>
  );
}

/** The wire and the fuse that are there. They come into view when they are asked for. */
export function InstalledFields({
  cable,
}: {
  cable: CableForm;
}): ReactElement | null {
  const isShown = hasOwnParts(cable.fields.values);
  const [wasShown] = useState(isShown);
  return isShown ? (
    <Reveal isNew={!wasShown}>
      <InstalledParts cable={cable} />
    </Reveal>
  ) : null;
}
