export {
  arrangementText,
  batteryLines,
  bmsText,
  energyText,
  mustDeliverText,
  raisedHoursText,
  recommendedText,
  suggestionText,
  toBuyText,
  unitText,
} from "./phrases/bank";
export {
  chartSubjectText,
  refillText,
  shortfallAdvice,
  toFullText,
  verdictText,
} from "./phrases/bankCharging";
export { bankFixText } from "./phrases/bankFixes";
export { lastingSteps, sizeSteps, type BankStep } from "./phrases/bankWorking";
export {
  assumptionTexts,
  batteryFuseTexts,
  cablesText,
  coldVoltageText,
  converterText,
  decidedByText,
  feedName,
  fuseFamilyText,
  fuseLabel,
  fuseNameText,
  fuseRatingText,
  fuseSpecText,
  insulationText,
  reachText,
  stringFuseRatingText,
  surroundingsText,
  totalDropText,
  wireText,
} from "./phrases/cables";
export {
  componentName,
  partNumberText,
  ratingText,
} from "./phrases/components";
export {
  beyondFixText,
  converterNames,
  fixStepsText,
  fixText,
} from "./phrases/fixes";
export { findingHeadline, findingText, findingTitle } from "./phrases/findings";
export {
  conversionText,
  nameProblemText,
  problemText,
  unitLabel,
} from "./phrases/input";
export {
  chargerName,
  firstNamesText,
  subjectName,
  systemText,
} from "./phrases/records";
export { workingSteps } from "./phrases/working";
export { DASH, facts, sentences, type Words } from "./words";
export { useWords, WordsProvider } from "./WordsProvider";
