export type RefusalReason =
  | "writeFailed"
  | "storeFull"
  | "unreadableInTheWay"
  | "tooManyLoads"
  | "tooManyBlocks"
  | "tooManyChargers"
  | "tooManyBatteries"
  | "systemGone"
  | "changedSince"
  | "feedsInCircle"
  | "invalid"
  | "needsRestart"
  | "locked";

/** A change that was not made. The state is as it was before. */
export class Refusal extends Error {
  constructor(readonly reason: RefusalReason) {
    super(reason);
  }
}
