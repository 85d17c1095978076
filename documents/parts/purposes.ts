import { fuseRatingText, wireText, type Words } from "i18n";
import type { FusePurpose, ListedCable } from "sizing";
import { cableName } from "../phrases";
import type { Source } from "../source";
import { hasProblem, type Part } from "./part";

export function withRemark(text: string, remark: string): string {
  return remark ? `${text} (${remark})` : text;
}

/** What a new wire or fuse takes the place of. Empty where it takes none's. */
export function replacesText(
  words: Words,
  { present, circuit, hasFuse }: ListedCable,
  part: "wire" | "fuse",
): string {
  const [was, is] = [present.run, circuit.run];
  if (part === "wire")
    return was.givenWire && !is.givenWire && present.chosenSize
      ? words.t("documents.replaces", { part: wireText(words, present) })
      : "";
  if (was.ownFuseA === null || !was.needsFuse || hasFuse) return "";
  return was.ownFuseA === 0
    ? words.t("documents.wasUnfused")
    : words.t("documents.replaces", {
        part: present.fuse
          ? fuseRatingText(words, present)
          : words.amps(was.ownFuseA),
      });
}

/** Each cable names what its new part replaces. */
export function purposeOf(
  source: Source,
  purposes: readonly FusePurpose[],
  part: "wire" | "fuse",
): Pick<Part, "usedFor" | "hasProblem"> {
  const { words } = source;
  return {
    usedFor: purposes.map((purpose) => {
      if (typeof purpose === "string") return words.t(`documents.${purpose}`);
      return withRemark(
        cableName(source, purpose.node),
        replacesText(words, purpose, part),
      );
    }),
    hasProblem: hasProblem(
      source,
      purposes.flatMap((purpose) =>
        typeof purpose === "string" ? [] : purpose.node.subject,
      ),
    ),
  };
}
