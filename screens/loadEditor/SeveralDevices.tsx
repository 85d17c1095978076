import { useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { Device } from "catalog/devices";
import { QuietLink } from "components/buttons";
import { NumberField } from "components/form/NumberField";
import { useForm, type NumberFieldState } from "components/form/useForm";
import { Hint, Stack, Wrap } from "components/layout";
import { FindingLine, Notice } from "components/Notice";
import { ThemedText } from "components/ThemedText";
import {
  facts,
  feedName,
  fuseRatingText,
  sentences,
  useWords,
  wireText,
  type Words,
} from "i18n";
import { EditorPage } from "screens/editing/EditorPage";
import { useEditor } from "screens/editing/useEditor";
import {
  hasCircuit,
  MAX_LOADS,
  RANGES,
  type CircuitResult,
  type Load,
  type Plan,
} from "sizing";
import { changePlan, circuitIn } from "store";
import { keepTogether } from "utils/keepTogether";
import { loadsOfDevices } from "./deviceLoads";
import { DeviceSheet } from "./DeviceSheet";
import { loadsOnOtherVoltage, withConverters } from "./otherVoltages";

const LEAST_NAME_WIDTH = 150;
const FIELD_WIDTH = 112;

/** By the device's id, so that they outlast another round of ticks. */
type Lengths = Record<string, number | null>;

const keyOf = ({ deviceId }: Load): string => deviceId ?? "";

/** With a converter for those that are made for another voltage. */
function withNewLoads(words: Words, plan: Plan, loads: readonly Load[]): Plan {
  const added = { ...plan, loads: [...plan.loads, ...loads] };
  const strays = loadsOnOtherVoltage(added).filter((load) =>
    loads.includes(load),
  );
  return withConverters(words, added, strays);
}

/** For the loads after the first `from`. */
function withLengths(plan: Plan, from: number, lengths: Lengths): Plan {
  const loads = plan.loads.map((load, index) =>
    index < from
      ? load
      : { ...load, lengthOneWayM: lengths[keyOf(load)] ?? null },
  );
  return { ...plan, loads };
}

interface DeviceLengthProps {
  name: string;
  /** Where its length is measured from. */
  place: string;
  circuit: CircuitResult | null;
  /** A mains appliance has none. */
  length?: NumberFieldState;
}

function DeviceLength({
  name,
  place,
  circuit,
  length,
}: DeviceLengthProps): ReactElement {
  const words = useWords();
  const { fontScale } = useWindowDimensions();
  return (
    <Wrap style={styles.row}>
      <Stack
        gap={2}
        style={[styles.texts, { flexBasis: LEAST_NAME_WIDTH * fontScale }]}
      >
        <ThemedText look="strong">{name}</ThemedText>
        {circuit?.chosenSize ? (
          <ThemedText
            look="label"
            tone={circuit.status === "ok" ? "accent" : "ink"}
          >
            {keepTogether(
              facts(wireText(words, circuit), fuseRatingText(words, circuit)),
            )}
          </ThemedText>
        ) : (
          <Hint>{place}</Hint>
        )}
        <FindingLine findings={circuit?.findings ?? []} />
      </Stack>
      {length && (
        <View style={[styles.field, { width: FIELD_WIDTH * fontScale }]}>
          <NumberField
            hideLabel
            label={facts(name, words.t("cable.length"))}
            {...length}
          />
        </View>
      )}
    </Wrap>
  );
}

/** The lengths of several typical devices, which are saved as one change. */
export function SeveralDevices({
  plan: live,
  ticked,
}: {
  plan: Plan;
  ticked: readonly Device[];
}): ReactElement {
  const words = useWords();
  const { t } = words;
  // Once they are saved, the live plan holds them too.
  const [plan] = useState(live);
  const { system } = plan;
  const choiceOf = (
    devices: readonly Device[],
  ): { devices: readonly Device[]; loads: Load[] } => ({
    devices,
    loads: loadsOfDevices(devices, plan, words),
  });
  const [{ devices, loads }, setChoice] = useState(() => choiceOf(ticked));
  const [isTicking, setTicking] = useState(false);

  const keys = loads.filter(hasCircuit).map(keyOf);
  const rule = { range: RANGES.lengthM, unit: system.lengthUnit };
  const form = useForm<Lengths>(
    Object.fromEntries(keys.map((key) => [key, null])),
    () => Object.fromEntries(keys.map((key) => [key, rule])),
  );
  const editor = useEditor({ isDirty: true, validate: form.validate });

  const wired = withNewLoads(words, plan, loads);
  const measured = withLengths(wired, plan.loads.length, form.values);
  const newBlocks = wired.system.blocks.slice(system.blocks.length);
  const room = Math.max(0, MAX_LOADS - plan.loads.length);

  return (
    <EditorPage
      title={t("devices.lengthsTitle")}
      refusals={form.refusals}
      sheet={
        isTicking && (
          <DeviceSheet
            vesselType={system.vesselType}
            ticked={devices}
            onChoose={(chosen) => {
              setChoice(choiceOf(chosen));
              setTicking(false);
            }}
            onClose={() => setTicking(false)}
          />
        )
      }
      onSave={() =>
        editor.submit(
          changePlan(system.id, (latest) =>
            withLengths(
              withNewLoads(words, latest, loads),
              latest.loads.length,
              form.values,
            ),
          ),
          undefined,
          t("devices.added", { count: loads.length }),
        )
      }
    >
      {loads.length > room && (
        <Notice
          severity="error"
          text={t("devices.room", { max: MAX_LOADS, room })}
        />
      )}
      <Hint>{sentences(t("loadEditor.lengthHint"), t("devices.typical"))}</Hint>
      {newBlocks.length > 0 && (
        <Notice
          severity="note"
          text={t("devices.needConverter", {
            names: newBlocks.map(({ name }) => name).join(", "),
          })}
        />
      )}
      <Stack gap={10}>
        {wired.loads.slice(plan.loads.length).map((load) => {
          const length = hasCircuit(load)
            ? form.number(keyOf(load))
            : undefined;
          return (
            <DeviceLength
              key={keyOf(load)}
              name={load.name}
              place={
                length
                  ? t("loadEditor.fedFrom", {
                      name: feedName(words, wired, load.feed),
                    })
                  : t("loads.viaInverter")
              }
              circuit={
                length?.value
                  ? circuitIn(measured, { kind: "load", id: load.id })
                  : null
              }
              length={length}
            />
          );
        })}
      </Stack>
      <QuietLink label={t("devices.change")} onPress={() => setTicking(true)} />
    </EditorPage>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start" },
  texts: { flexGrow: 1, flexShrink: 1, paddingTop: 4 },
  field: { maxWidth: "100%" },
});
