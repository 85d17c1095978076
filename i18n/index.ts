export * from "./findingWords";
export * from "./partWords";
export * from "./problemWords";
export { DASH, facts, sentences, type Words } from "./words";
export { useWords, WordsProvider } from "./WordsProvider";
export { workingSteps } from "./workingWords";
