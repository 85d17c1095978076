import { evaluateBank, type BankEvaluation } from "./bank/evaluateBank";
import { statusOf, type Finding, type Status } from "./findings";
import { fuseRequirements } from "./wiring/fuseChoice";
import type { Component } from "./model/component";
import type { Plan } from "./model/records";
import { sizeWiring, type Wiring } from "./wiring/wiring";

export interface Evaluation extends Wiring, BankEvaluation {
  /** All of them, the circuits' too. */
  findings: Finding[];
  status: Status;
}

export function evaluate(
  plan: Plan,
  components: readonly Component[] = [],
): Evaluation {
  const { system, batteries, chargers } = plan;
  const stored = evaluateBank(plan, components);
  const { bank } = stored;

  // One lithium row is enough to raise the short-circuit current, even where lead governs.
  const hasLithium = [bank.demand, ...batteries].some(
    ({ chemistry }) => chemistry === "lifepo4",
  );
  const chargingVolts = chargers.map(
    ({ componentId, outputV }) =>
      components.find(({ id }) => id === componentId)?.chargingV ?? outputV,
  );
  const duties = fuseRequirements(
    system.voltage,
    { hasLithium, capacityAh: bank.plannedAh },
    chargingVolts,
  );
  const wiring = sizeWiring(plan, duties, components);

  const runs = [
    ...Object.values(wiring.circuits),
    wiring.main,
    ...Object.values(wiring.chargerLeads),
  ];
  const findings = [
    ...runs.flatMap((circuit) => circuit?.findings ?? []),
    ...stored.findings,
  ];
  return {
    ...wiring,
    ...stored,
    findings,
    status: statusOf(findings),
  };
}
