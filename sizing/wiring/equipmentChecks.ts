import { exceeds, roundUp, sum } from "sizing/arithmetic";
import { finding, type Finding } from "sizing/findings";
import type { Component } from "sizing/model/component";
import type { Converter, System } from "sizing/model/records";
import { nodesBelow, type NetworkNode } from "sizing/network/network";
import { checkArray } from "sizing/solar/arrayChecks";
import { flowAt, sharedCurrent, totalFlow } from "./currents";
import { isAlternator, totalAreaMm2, type CircuitResult } from "./run";

/** A rule of thumb: a vehicle's alternator gives about half its rating for hours. */
const HEAVY_SUPPLY_A = 60;
const CONVERTER_STEP_A = 10;

interface Setting {
  system: System;
  product: Component | undefined;
  isLithium: boolean;
}

/** All that a converter feeds, on at once and with the hardest start. */
const allLoadsA = ({ children }: NetworkNode): number =>
  sharedCurrent(totalFlow(children.map(flowAt))).currentA;

/** The output for a new or a larger converter at this node. */
export function advisedOutputA(node: NetworkNode): number {
  return (
    CONVERTER_STEP_A * Math.max(1, roundUp(allLoadsA(node) / CONVERTER_STEP_A))
  );
}

function checkConverter(
  node: NetworkNode,
  { outputA }: Converter,
  { dayNames }: System,
): Finding[] {
  const draws = nodesBelow(node)
    .filter(
      (each) =>
        each.converters[0] === node.cable &&
        (each.kind === "load" ||
          (each.kind === "block" && each.cable.converter)),
    )
    .map((each) => ({
      ...flowAt(each),
      isAlwaysOn:
        each.kind === "load" &&
        (each.cable.hoursPerDay === 24 ||
          (dayNames !== null && each.cable.otherHoursPerDay === 24)),
    }));
  const boundA =
    sum(draws, ({ isAlwaysOn, runningA }) => (isAlwaysOn ? runningA : 0)) +
    Math.max(
      0,
      ...draws.map(
        ({ isAlwaysOn, runningA, startUpA }) =>
          startUpA + (isAlwaysOn ? 0 : runningA),
      ),
    );
  const figures = { outputA, advisedA: advisedOutputA(node) };
  if (exceeds(boundA, outputA))
    return [
      finding("converterOverloaded", node.subject, {
        ...figures,
        currentA: boundA,
      }),
    ];
  const currentA = allLoadsA(node);
  return exceeds(currentA, outputA)
    ? [finding("converterTakesTurns", node.subject, { ...figures, currentA })]
    : [];
}

/** About the device at the end of a run, whether or not a wire fits. */
export function checkEquipment(
  node: NetworkNode,
  circuit: CircuitResult,
  { system, product, isLithium }: Setting,
): Finding[] {
  const { subject, voltage } = node;
  const { run } = circuit;
  const findings: Finding[] = [];
  if (
    node.kind === "load" &&
    node.cable.madeForV &&
    node.cable.madeForV !== voltage
  )
    findings.push(
      finding("deviceVoltage", subject, {
        madeForV: node.cable.madeForV,
        feedV: voltage,
      }),
    );
  if (node.kind === "load" && node.cable.kind === "motor" && !run.isMotor)
    findings.push(finding("motorAsLoad", subject, {}));
  if (run.basis.kind === "converter")
    findings.push(...checkConverter(node, run.basis.converter, system));
  if (run.basis.kind === "array")
    findings.push(...checkArray(subject, run.basis.array, run.basis.figures));
  if (node.kind === "charger" && isAlternator(run)) {
    if (isLithium && !node.cable.limited)
      findings.push(finding("alternatorUnlimited", subject, {}));
    if (node.parent) findings.push(finding("alternatorSwitched", subject, {}));
  }
  if (node.kind === "supply") {
    if (product?.inputV && product.inputV !== voltage)
      findings.push(
        finding("supplyVoltage", subject, {
          componentName: product.name,
          madeForV: product.inputV,
          feedV: voltage,
        }),
      );
    if (exceeds(run.currentA, HEAVY_SUPPLY_A))
      findings.push(
        finding("alternatorLoad", subject, {
          currentA: run.currentA,
          advisedA: 2 * run.currentA,
        }),
      );
  }
  if (
    product?.terminalMm2 &&
    exceeds(totalAreaMm2(circuit), product.terminalMm2)
  )
    findings.push(
      finding("terminalTooSmall", subject, {
        componentName: product.name,
        terminalMm2: product.terminalMm2,
      }),
    );
  return findings;
}
