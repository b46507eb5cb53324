/** The wheel's square, with the origin at its centre. Radii below are in these units. */
export const CIRCLE_SIZE = 200;
export const CIRCLE_VIEW_BOX = `${-CIRCLE_SIZE / 2} ${-CIRCLE_SIZE / 2} ${CIRCLE_SIZE} ${CIRCLE_SIZE}`;

export const VOICE_STYLES = {
  a: {
    label: "Voice A",
    color: "accent",
    icon: "circle",
    ringRadius: 67,
    soundKey: "soundA",
  },
  b: {
    label: "Voice B",
    color: "primary",
    icon: "rhombus",
    ringRadius: 53,
    soundKey: "soundB",
  },
} as const;
