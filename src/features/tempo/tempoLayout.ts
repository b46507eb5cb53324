import { clampToRange } from "../../models/limits";
import { sizes, spacing } from "../../ui/spacing";
import type { Size } from "../../ui/useLayoutSize";

export const WHEEL_DIAMETER_RANGE = { min: 150, max: 480 };

const BUTTON_WIDTH_RANGE = { min: sizes.touchTarget, max: 76 };
const MAX_BUTTONS_IN_ROW = 4;

interface TempoLayout {
  diameter: number;
  buttonPosition: "below" | "beside";
  buttonWidth: number;
}

/** The height beyond which an area of `width` gives no larger wheel. */
export function getMaxTempoHeight(width: number): number {
  return (
    clampToRange(width, WHEEL_DIAMETER_RANGE) + sizes.touchTarget + spacing.sm
  );
}

/** Positions the step buttons wherever that leaves the larger wheel. */
export function getTempoLayout(
  { width, height }: Size,
  hasButtons: boolean,
): TempoLayout {
  const diameterIfBelow = Math.min(
    width,
    hasButtons ? height - sizes.touchTarget - spacing.sm : height,
  );
  const diameterIfBeside = Math.min(
    height,
    width - 2 * (sizes.touchTarget + spacing.xs),
  );
  const diameter = clampToRange(
    Math.floor(Math.max(diameterIfBelow, diameterIfBeside)),
    WHEEL_DIAMETER_RANGE,
  );
  const isBelow = diameterIfBelow >= diameter;
  const widthPerButton = isBelow
    ? width / MAX_BUTTONS_IN_ROW
    : (width - diameter) / 2;
  return {
    diameter,
    buttonPosition: isBelow ? "below" : "beside",
    buttonWidth: clampToRange(widthPerButton - spacing.sm, BUTTON_WIDTH_RANGE),
  };
}
