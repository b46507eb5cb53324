/** `message` is shown to the user beside the field. */
export type ParseResult<Value> =
  | { isValid: true; value: Value; message?: undefined }
  | { isValid: false; message: string };

export function acceptInput<Value>(value: Value): ParseResult<Value> {
  return { isValid: true, value };
}

export function rejectInput(message: string): ParseResult<never> {
  return { isValid: false, message };
}
