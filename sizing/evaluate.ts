import { evaluateBank, type BankEvaluation } from "./bank/evaluateBank";
import { finding, statusOf, type Status } from "./findings";
import type { Component } from "./model/component";
import type { Plan } from "./model/records";
import { sizeWiring, type Wiring } from "./wiring/wiring";

/** `findings` holds all of them, the runs' too. */
export interface Evaluation extends Wiring, BankEvaluation {
  status: Status;
}

/** `evaluatedBank` is for a caller that has evaluated this plan's bank already. */
export function evaluate(
  plan: Plan,
  components: readonly Component[] = [],
  evaluatedBank: BankEvaluation = evaluateBank(plan, components),
): Evaluation {
  const wiring = sizeWiring(plan, evaluatedBank.bank, components);
  const findings = [...wiring.findings, ...evaluatedBank.findings];
  if (plan.system.incomplete)
    findings.unshift(finding("dataMissing", { kind: "system" }, {}));
  return { ...wiring, ...evaluatedBank, findings, status: statusOf(findings) };
}
