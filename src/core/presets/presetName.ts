import { MAX_PRESET_NAME_LENGTH } from "../../models/limits";
import {
  acceptInput,
  type ParseResult,
  rejectInput,
} from "../input/ParseResult";

function normalizeName(name: string): string {
  return name.trim().normalize("NFC");
}

/** The name is only trimmed; normalisation applies to the comparison and the length. */
export function parsePresetName(
  text: string,
  takenNames: readonly string[],
): ParseResult<string> {
  const normalized = normalizeName(text);
  const codePointCount = Array.from(normalized).length;
  if (codePointCount === 0) {
    return rejectInput("Enter a name");
  }
  if (codePointCount > MAX_PRESET_NAME_LENGTH) {
    return rejectInput(
      `Use ${MAX_PRESET_NAME_LENGTH} characters at most; this has ${codePointCount}`,
    );
  }
  if (takenNames.some((name) => normalizeName(name) === normalized)) {
    return rejectInput("Another preset has this name");
  }
  return acceptInput(text.trim());
}
