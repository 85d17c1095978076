import {
  checkCharging,
  measureCharging,
  type Charging,
} from "sizing/charging/charging";
import type { Finding } from "sizing/findings";
import type { Component } from "sizing/model/component";
import type { Plan } from "sizing/model/records";
import { sizeBank, type Bank } from "./bank";
import { checkBank } from "./bankChecks";
import { checkInverters, measureEnergy, type Energy } from "./energy";

export interface BankEvaluation {
  energy: Energy;
  bank: Bank;
  charging: Charging;
  findings: Finding[];
}

export function evaluateBank(
  plan: Plan,
  _components: readonly Component[],
): BankEvaluation {
  const energy = measureEnergy(plan.loads, plan.system.voltage);
  const bank = sizeBank(plan, energy);
  const charging = measureCharging(plan.chargers, bank);
  const findings = [
    ...checkInverters(plan.loads),
    ...checkBank(plan, energy, bank),
    ...checkCharging(plan, bank, charging),
  ];
  return { energy, bank, charging, findings };
}
