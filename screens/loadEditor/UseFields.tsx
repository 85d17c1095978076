import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Hint, Stack, Wrap } from "components/layout";
import { energyText, raisedHoursText, useWords } from "i18n";
import { HoursFields } from "screens/editing/HoursFields";
import { hasCircuit } from "sizing";
import { CircuitTypeChoice } from "./loadFields";
import { usesOf, type LoadDraft } from "./loadKind";

/** Narrower, the two circuit types would wrap. */
const LEAST_CHOICE_WIDTH = 165;

/** How long a load is on, how much it matters, and what it uses on each kind of day. */
export function UseFields({
  draft: { form, plan, answer },
}: {
  draft: LoadDraft;
}): ReactElement {
  const words = useWords();
  const { t } = words;
  const { dayNames } = plan.system;
  const { fontScale } = useWindowDimensions();
  const half = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: LEAST_CHOICE_WIDTH * fontScale,
  };
  const uses = answer(usesOf);
  const raised = raisedHoursText(words, uses?.[0]);
  const daily = (dayNames ?? [t("loads.dailyUse")]).map((day, index) =>
    t("days.named", { day, text: energyText(words, uses?.[index]) }),
  );
  return (
    <Stack gap={4} style={styles.close}>
      <Wrap>
        <View style={[half, dayNames && styles.whole]}>
          <HoursFields
            plan={plan}
            fields={form}
            label={t("loadEditor.hours")}
          />
        </View>
        {hasCircuit(form.values) && (
          <View style={half}>
            <CircuitTypeChoice form={form} />
          </View>
        )}
      </Wrap>
      {daily.map((text, index) => (
        <Hint key={index}>{text}</Hint>
      ))}
      {raised ? <Hint>{raised}</Hint> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // The fold below brings its own room.
  close: { marginBottom: -6 },
  whole: { flexBasis: "100%" },
});
