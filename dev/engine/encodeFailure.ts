import { EVENT_FIELDS } from "../../modules/click-engine/src/codec";
import { CODES } from "../../modules/click-engine/src/codes";

/** The event that ends the run of `encodedState` when its worklet is gone. */
export function encodeFailure(encodedState: readonly number[]): number[] {
  const [runId = 0] = encodedState;
  const values: Record<string, number> = {
    type: CODES.eventType.failed,
    runId,
  };
  return EVENT_FIELDS.map((field) => values[field] ?? 0);
}
