export const SOUNDS = ["click", "wood", "classic", "rim", "bit8"] as const;

export type Sound = (typeof SOUNDS)[number];
