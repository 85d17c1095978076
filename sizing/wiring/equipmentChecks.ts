import { exceeds, roundUp } from "sizing/arithmetic";
import { finding, type Finding } from "sizing/findings";
import type { Component } from "sizing/model/component";
import { longestHours } from "sizing/model/motors";
import type { Converter, System } from "sizing/model/records";
import { distributes, type NetworkNode } from "sizing/network/network";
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

/** The loads and converters that draw on a converter, through any fuse blocks. */
function drawingOn({ children }: NetworkNode): NetworkNode[] {
  return children.flatMap((child) =>
    distributes(child) ? drawingOn(child) : child,
  );
}

/** The 24-hour loads, and the most that any one load adds to them. */
function leastPeakA(node: NetworkNode, { dayNames }: System): number {
  let [alwaysA, mostA] = [0, 0];
  for (const each of drawingOn(node)) {
    const { runningA, startUpA } = flowAt(each);
    const isAlwaysOn =
      each.kind === "load" && longestHours(each.cable, dayNames) === 24;
    if (isAlwaysOn) alwaysA += runningA;
    mostA = Math.max(mostA, startUpA + (isAlwaysOn ? 0 : runningA));
  }
  return alwaysA + mostA;
}

function checkConverter(
  node: NetworkNode,
  { outputA }: Converter,
  system: System,
): Finding[] {
  const loadsA = allLoadsA(node);
  if (!exceeds(loadsA, outputA)) return [];
  const currentA = leastPeakA(node, system);
  const figures = { outputA, advisedA: advisedOutputA(node) };
  return [
    exceeds(currentA, outputA)
      ? finding("converterOverloaded", node.subject, { ...figures, currentA })
      : finding("converterTakesTurns", node.subject, {
          ...figures,
          currentA: loadsA,
        }),
  ];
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
