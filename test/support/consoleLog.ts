const consoleSpies = (["error", "warn"] as const).map((level) =>
  jest.spyOn(console, level).mockImplementation(),
);

/** Returns the errors and warnings since the previous call, one line each. */
export function takeLoggedLines(): string[] {
  return consoleSpies
    .flatMap((spy) => spy.mock.calls.splice(0))
    .map((values) => values.join(" "));
}
