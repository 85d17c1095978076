import { facts, fuseSpecText } from "i18n";
import type { ListedCable, StockedFitting } from "sizing";
import { linkText } from "./phrases";
import { materialsFor, type Source } from "./source";

/** The block for the bus's blade fuses, which is the list's own choice and no record of the plan. */
export interface BusBlock {
  fitting: StockedFitting;
  cables: ListedCable[];
  /** Its link from the bars, with any fuse. Empty where the block is the bus. */
  feed: string;
  buysFeed: boolean;
}

export function busBlockOf(source: Source): BusBlock | null {
  const { words } = source;
  const { fittings, links, fuses, distribution } = materialsFor(source);
  const fitting = fittings.find(({ kind }) => kind === "busBlock");
  if (!fitting) return null;
  const isFeed = ({ kind }: { kind: string }): boolean =>
    kind === "busBlockLink";
  const link = distribution.links.find(isFeed);
  const fused = distribution.linkFuses.find(isFeed);
  return {
    fitting,
    cables: distribution.inBlocks.filter(
      ({ node }) => node.parent === fitting.node,
    ),
    feed: facts(
      link && linkText(words, link),
      fused && facts(words.amps(fused.fuseA), fuseSpecText(words, fused.fuse)),
    ),
    buysFeed:
      links.some(isFeed) ||
      fuses.some(({ purposes }) => purposes.includes("busBlockLink")),
  };
}
