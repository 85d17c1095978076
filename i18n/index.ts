export * from "./phrases/findings";
export * from "./phrases/records";
export * from "./phrases/input";
export { DASH, facts, sentences, type Words } from "./words";
export { useWords, WordsProvider } from "./WordsProvider";
export { workingSteps } from "./phrases/working";
