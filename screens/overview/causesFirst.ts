import {
  networkOf,
  worstFirst,
  type Finding,
  type Plan,
  type Subject,
} from "sizing";

/** Each part can cause problems in those after it. */
const BEFORE_CABLES: readonly Subject["kind"][] = ["system", "battery"];
const AFTER_CABLES: readonly Subject["kind"][] = [
  "load",
  "loads",
  "bank",
  "charging",
];

/** The worst first, and among equals the causes: batteries, cables from the bank outward, then the day's balance. */
export function causesFirst(
  plan: Plan,
  findings: readonly Finding[],
): Finding[] {
  const { nodes } = networkOf(plan);
  const places = new Map<string, number>(
    [
      ...BEFORE_CABLES,
      ...nodes.map(({ kind, subject }) => `${kind} ${subject.id}`),
      ...AFTER_CABLES,
    ].map((key, place) => [key, place]),
  );
  const placeOf = ({ subject: { kind, id } }: Finding): number =>
    places.get(`${kind} ${id}`) ?? places.get(kind) ?? places.size;
  return worstFirst([...findings].sort((a, b) => placeOf(a) - placeOf(b)));
}
