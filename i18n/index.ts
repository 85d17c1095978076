export * from "./phrases/bank";
export * from "./phrases/components";
export * from "./phrases/findings";
export * from "./phrases/input";
export * from "./phrases/records";
export * from "./phrases/working";
export { DASH, facts, sentences, type Words } from "./words";
export { useWords, WordsProvider } from "./WordsProvider";
