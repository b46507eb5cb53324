import fc from "fast-check";

import { parseGrouping } from "../../src/core/meter/grouping";
import { parseBpm } from "../../src/core/tempo/bpm";

test.each([
  ["١٠٠", 100],
  ["۹۲٫۵", 92.5],
  ["१२०", 120],
  ["９２。５", 92.5],
  ["\u200f٩٢،٥", 92.5],
])("the tempo %s is %d", (text, value) => {
  expect(parseBpm(text)).toMatchObject({ value });
});

test("a tempo in any decimal numbering system has its value", () => {
  const numberingSystems =
    "arab arabext beng deva fullwide khmr mathmono mymr tamldec thai";
  fc.assert(
    fc.property(
      fc.constantFrom(...numberingSystems.split(" ")),
      fc.integer({ min: 200, max: 4000 }),
      (numberingSystem, tenths) => {
        const value = tenths / 10;
        expect(
          parseBpm(value.toLocaleString("en", { numberingSystem })),
        ).toMatchObject({ value });
      },
    ),
  );
});

test.each(["2、2、3", "٢،٢،٣"])("the grouping %s is 2+2+3", (text) => {
  expect(parseGrouping(text, 7)).toMatchObject({ value: [2, 2, 3] });
});

test("a huge grouping gets a readable message", () => {
  expect(parseGrouping("9".repeat(400), 7).message).toBe(
    "Groups add up to more than 32, not 7",
  );
});
