import fc from "fast-check";
import { SEEDED } from "testing/arbitraries";
import { withoutCommonEnds } from "./equal";

test.each([
  ["abcde", "abXde", "c", "X"],
  ["abc", "abcd", "", "d"],
  ["abc", "bc", "a", ""],
  ["aa", "aaa", "", "a"],
  ["abc", "cba", "abc", "cba"],
  ["abc", "abc", "", ""],
])("%s and %s differ in '%s' and '%s'", (a, b, ...rest) => {
  expect(withoutCommonEnds([...a], [...b])).toEqual(
    rest.map((text) => [...text]),
  );
});

test("no item that only one list has is cut off with the common ends", () => {
  const list = fc.array(fc.nat(4), { maxLength: 8 });
  fc.assert(
    fc.property(list, list, (a, b) => {
      const [restOfA, restOfB] = withoutCommonEnds(a, b);
      const notIn = (other) => (item) => !other.includes(item);
      expect(restOfA.filter(notIn(b))).toEqual(a.filter(notIn(b)));
      expect(restOfB.filter(notIn(a))).toEqual(b.filter(notIn(a)));
    }),
    SEEDED,
  );
});
