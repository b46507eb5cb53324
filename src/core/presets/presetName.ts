import { MAX_PRESET_NAME_LENGTH } from "../../models/limits";
import {
  acceptInput,
  type ParseResult,
  rejectInput,
} from "../input/ParseResult";

/** U+2800 is the blank Braille pattern. */
const INVISIBLE_CHARACTERS =
  /[\p{Default_Ignorable_Code_Point}\u2800]|(?!\s)\p{Cc}/gu;

/** Names that look the same have the same key. */
function getComparisonKey(name: string): string {
  return name
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(/\s+/g, " ")
    .trim()
    .normalize("NFC");
}

/** The name is only trimmed. `deletedNames` belong to deletions that can still be undone. */
export function parsePresetName(
  text: string,
  takenNames: readonly string[],
  deletedNames: readonly string[] = [],
): ParseResult<string> {
  const key = getComparisonKey(text);
  const matchesKey = (name: string) => getComparisonKey(name) === key;
  const codePointCount = Array.from(text.trim().normalize("NFC")).length;
  if (key === "") {
    return rejectInput("Enter a name");
  }
  if (codePointCount > MAX_PRESET_NAME_LENGTH) {
    return rejectInput(
      `Use ${MAX_PRESET_NAME_LENGTH} characters at most; this has ${codePointCount}`,
    );
  }
  if (takenNames.some(matchesKey)) {
    return rejectInput("Another preset has this name");
  }
  if (deletedNames.some(matchesKey)) {
    return rejectInput(
      "The preset you just deleted keeps this name while you can still undo",
    );
  }
  return acceptInput(text.trim());
}
