/** Writes to the device's own log: logcat on Android, the unified log on iOS. */
export function logError(operation: string, cause: unknown): void {
  console.error(`${operation} failed:`, cause);
}
