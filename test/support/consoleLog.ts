/** The bottom sheet's scroll view has no native node in tests. */
const EXPECTED_WARNING = "Couldn't find the scrollable node handle id!";

const consoleSpies = (["error", "warn"] as const).map((level) =>
  jest.spyOn(console, level).mockImplementation(),
);

/** Returns the errors and warnings since the previous call, one line each. */
export function takeLoggedLines(): string[] {
  return consoleSpies
    .flatMap((spy) => spy.mock.calls.splice(0))
    .map((values) => values.join(" "))
    .filter((line) => line !== EXPECTED_WARNING);
}
