import fc from "fast-check";

import { parseTenths } from "../../src/core/input/parseNumber";
import { parseBpm } from "../../src/core/tempo/bpm";
import { TRAINER_STEP_RANGE } from "../../src/models/limits";

test.each([
  "92.5",
  "92,5",
  " 92.5 ",
  "\u00a092,5\n",
  "092.5",
  "92.50",
  "+92.5",
  "９２．５",
])("reads %j as 92.5", (text) => {
  expect(parseBpm(text)).toEqual({ isValid: true, value: 92.5 });
});

test("reads a step without its leading zero", () => {
  expect(parseTenths(",5", TRAINER_STEP_RANGE)).toEqual({
    isValid: true,
    value: 0.5,
  });
});

test.each([
  ["", "Enter a number from 20 to 400"],
  ["fast", "Use only the digits 0 to 9"],
  ["1e2", "Use only the digits 0 to 9"],
  ["0x50", "Use only the digits 0 to 9"],
  ["1 20", "Use only the digits 0 to 9"],
  ["10²", "Use only the digits 0 to 9"],
  ["1.2.3", "Use one decimal point at most"],
  ["1.200", "Use one decimal place at most"],
  ["92.55", "Use one decimal place at most"],
  ["19.9", "Must be from 20 to 400"],
  ["400.1", "Must be from 20 to 400"],
  ["-120", "Must be from 20 to 400"],
])("rejects %j: %s", (text, message) => {
  expect(parseBpm(text)).toEqual({ isValid: false, message });
});

test("returns a tempo in exact tenths, or a message, for any text", () => {
  const text = fc.string({
    unit: fc.constantFrom(..."0123456789.,-+e "),
    maxLength: 6,
  });
  fc.assert(
    fc.property(text, (input) => {
      const result = parseBpm(input);
      expect(result.isValid ? String(result.value) : result.message).toMatch(
        /^\d{2,3}(\.\d)?$|^[A-Z]/,
      );
    }),
    { numRuns: 2000 },
  );
});
