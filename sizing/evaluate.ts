import { sizeBank, type Bank } from "./bank/bank";
import { checkBank } from "./bank/bankChecks";
import {
  checkCharging,
  measureCharging,
  type Charging,
} from "./charging/charging";
import { checkInverters, measureEnergy, type Energy } from "./bank/energy";
import { statusOf, type Finding, type Status } from "./findings";
import { fuseRequirements } from "./wiring/fuseChoice";
import type { Component, Plan } from "./model/records";
import { sizeWiring, type Wiring } from "./wiring/wiring";

export interface Evaluation extends Wiring {
  energy: Energy;
  bank: Bank;
  charging: Charging;
  /** All of them, the circuits' too. */
  findings: Finding[];
  status: Status;
}

export function evaluate(
  plan: Plan,
  components: readonly Component[] = [],
): Evaluation {
  const { system, loads, batteries, chargers } = plan;
  const energy = measureEnergy(loads, system.voltage);
  const bank = sizeBank(plan, energy);
  const charging = measureCharging(chargers, bank);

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
    ...checkInverters(loads),
    ...checkBank(plan, energy, bank),
    ...checkCharging(plan, bank, charging),
  ];
  return {
    ...wiring,
    energy,
    bank,
    charging,
    findings,
    status: statusOf(findings),
  };
}
