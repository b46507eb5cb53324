import type { Accent } from "../../models/Meter";

const NEXT_ACCENT: Record<Accent, Accent> = {
  normal: "strong",
  strong: "silent",
  silent: "normal",
};

export function cycleAccent(
  accents: readonly Accent[],
  beatIndex: number,
): Accent[] {
  return accents.map((accent, index) =>
    index === beatIndex ? NEXT_ACCENT[accent] : accent,
  );
}
