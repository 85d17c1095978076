import { exceeds } from "sizing/arithmetic";
import { finding, type Finding, type Subject } from "sizing/findings";
import type { SolarArray } from "sizing/model/records";
import {
  isTooLow,
  STRING_FUSE_FACTOR,
  STRING_FUSE_RATINGS_A,
  type ArrayFigures,
} from "./array";

export function checkArray(
  subject: Subject,
  array: SolarArray,
  figures: ArrayFigures,
): Finding[] {
  const { maxInputV, maxInputA, coldestC, seriesFuseA, iscA } = array;
  const { coldV, openV, leastV, shortCircuitA } = figures;
  const findings: Finding[] = [];
  if (exceeds(coldV, maxInputV))
    findings.push(
      finding("arrayVoltage", subject, { coldV, coldestC, maxInputV }),
    );
  if (maxInputA !== null && exceeds(shortCircuitA, maxInputA))
    findings.push(
      finding("arrayCurrent", subject, { currentA: shortCircuitA, maxInputA }),
    );
  if (isTooLow(figures))
    findings.push(finding("arrayTooLow", subject, { openV, leastV }));
  if (figures.needsStringFuses && figures.stringFuseA === null)
    findings.push(
      finding("arrayFuse", subject, {
        neededA: STRING_FUSE_FACTOR * iscA,
        mostA: Math.min(
          seriesFuseA ?? Infinity,
          Math.max(...STRING_FUSE_RATINGS_A),
        ),
      }),
    );
  return findings;
}
