import fc from "fast-check";

import { splitIntoRows } from "../../src/core/meter/beatRows";
import {
  getGroupStartIndexes,
  parseGrouping,
} from "../../src/core/meter/grouping";
import { sumGroups } from "../../src/models/Meter";

const anyGrouping = fc.array(fc.integer({ min: 1, max: 4 }), {
  minLength: 1,
  maxLength: 8,
});

test("reads a grouping with any separator", () => {
  fc.assert(
    fc.property(
      anyGrouping,
      fc.constantFrom("+", " + ", " ", ",", ", ", "＋"),
      (grouping, separator) => {
        expect(
          parseGrouping(` ${grouping.join(separator)} `, sumGroups(grouping)),
        ).toEqual({ isValid: true, value: grouping });
      },
    ),
  );
});

test("reads blank text as no grouping", () => {
  expect(parseGrouping("  ", 7)).toEqual({ isValid: true, value: null });
});

test.each([
  ["3+3+2", "Groups add up to 8, not 7"],
  ["0+7", "Each group needs at least one beat"],
  ["3.5+3.5", "Use whole numbers joined by +, such as 2+2+3"],
  ["-1+8", "Use whole numbers joined by +, such as 2+2+3"],
  ["+", "Use whole numbers joined by +, such as 2+2+3"],
])("rejects the grouping %j: %s", (text, message) => {
  expect(parseGrouping(text, 7)).toEqual({ isValid: false, message });
});

test("rows hold every beat in order, in the fewest rows that fit", () => {
  fc.assert(
    fc.property(
      anyGrouping,
      fc.integer({ min: 1, max: 12 }),
      (grouping, maxRowLength) => {
        const beatCount = sumGroups(grouping);
        const rows = splitIntoRows(
          beatCount,
          getGroupStartIndexes(grouping),
          maxRowLength,
        );
        expect(rows.flat()).toEqual([...Array(beatCount).keys()]);
        expect(rows).toHaveLength(Math.ceil(beatCount / maxRowLength));
        expect(Math.max(...rows.map((row) => row.length))).toBeLessThanOrEqual(
          maxRowLength,
        );
      },
    ),
  );
});

test("a row ends at a group start", () => {
  expect(splitIntoRows(9, [0, 3, 6], 7).map((row) => row.length)).toEqual([
    6, 3,
  ]);
});
