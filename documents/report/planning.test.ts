import fc from "fast-check";
import { findingText, lastingSteps, sizeSteps, verdictText } from "i18n";
import { forecastCharge, problemsIn } from "sizing";
import { anyPlan, SEEDED } from "testing/arbitraries";
import { TRUCK } from "testing/documentPlans";
import { requestFor } from "testing/documents";
import { CAMPER, SURVEYED_BOAT, VAN } from "testing/installations";
import { wordsIn } from "testing/words";
import { LANGUAGES } from "utils/languages";
import { composeSections } from "../compose";
import { paperFor, printPages } from "../pages";
import { textOf } from "../shapes";

const WORDS = LANGUAGES.map(wordsIn);
const plain = (text) => text.replace(/\s+/g, " ");
const pagesOf = (plan) =>
  printPages(requestFor(plan, "report"), paperFor("DE")).map(({ placed }) =>
    placed.map(({ strip }) => textOf(strip)).join("\n"),
  );
const noted = (plan, note) => ({ ...plan, system: { ...plan.system, note } });

test.each(
  [VAN, CAMPER, SURVEYED_BOAT, TRUCK].map((plan) => [plan.system.name, plan]),
)(
  "%s has all its planning on the first page, then the diagram and the lists on numbered pages",
  (_, plan) => {
    const pages = pagesOf(noted(plan, "For A. Jansen"));
    expect(pages[0]).toMatch(
      /For A. Jansen\n.*errors? · .*Total.*Rounded up.*Lasts.*Used a day.*State of charge/s,
    );
    expect(pages[1]).toMatch(/^Wiring diagram/);
    expect(pages.slice(2).join()).toMatch(
      /Parts list.*Cable list.*Assumptions/s,
    );
    pages.forEach((page, index) =>
      expect(page).toMatch(
        new RegExp(
          `These results are guidance.* Page ${index + 1} of ${pages.length}$`,
        ),
      ),
    );
  },
);

test("a note of 250 lines keeps them all, over several pages", () => {
  const pages = pagesOf(noted(VAN, "x\n".repeat(250)));
  expect(pages.join("\n").match(/^x$/gm)).toHaveLength(250);
  expect(pages[1]).toMatch(/^x/);
});

test("in every language it has the screens' figures, each problem, and a chart for each day with use", () => {
  fc.assert(
    fc.property(
      fc.oneof(anyPlan, fc.constant(TRUCK)),
      fc.constantFrom(...WORDS),
      (plan, words) => {
        const request = requestFor(plan, "report", words);
        const { days, decidingDay, shorterDay, bank, findings } =
          request.evaluation;
        const [strips] = composeSections(request, 4000);
        const text = plain(strips.map(textOf).join(" "));
        const steps = [
          ...(bank.recommendedAh > 0
            ? sizeSteps(words, plan.system, decidingDay)
            : []),
          ...lastingSteps(words, plan.system, shorterDay),
        ];
        for (const said of [
          ...steps.map(
            ({ label, how = "", value }) => `${label} ${how} ${value}`,
          ),
          ...problemsIn(findings).map((found) => findingText(words, found)),
          ...days.flatMap((day) => [
            verdictText(words, day) ?? "",
            `${words.t("chargers.charged")} ${words.ampHours(day.charging.dailyAh)}`,
            ...day.energy.uses.map(
              ({ hours, dailyWh }) =>
                `${words.amount(hours, "h")} ${words.amount(dailyWh, "Wh", 0)}`,
            ),
          ]),
        ])
          expect(text).toContain(plain(said));
        const curves = strips
          .flatMap(({ shapes }) => shapes)
          .filter(({ dashes, d }) => dashes && d.includes("L"));
        expect(curves).toHaveLength(days.filter(forecastCharge).length);
      },
    ),
    { ...SEEDED, numRuns: 150 },
  );
});
