import Svg, { Circle, Ellipse, Path, Text as SvgText } from "react-native-svg";

import { getWrittenNoteValue } from "../../../core/meter/noteNames";
import type { NoteValue, Subdivision } from "../../../models/Meter";
import { sizes } from "../../../ui/spacing";
import { fonts } from "../../../ui/theme";
import { useTheme } from "../../../ui/ThemeProvider";

/** The x of each note's stem, in a view box of 24 by 24. */
const STEM_POSITIONS: Record<Subdivision, number[]> = {
  quarter: [13],
  eighth: [9, 19],
  triplet: [7, 14, 21],
  sixteenth: [5.2, 11.2, 17.2, 23.2],
  swing: [7, 21],
};

const HALF_NOTE = 2;
const QUARTER_NOTE = 4;
const HEAD_Y = 20.5;
const BEAM_SPACING = 2.9;

interface SubdivisionIconProps {
  subdivision: Subdivision;
  meterDen: NoteValue;
}

/** One cell's clicks in staff notation. */
export function SubdivisionIcon({
  subdivision,
  meterDen,
}: SubdivisionIconProps) {
  const color = useTheme().colors.primary;
  const noteValue = getWrittenNoteValue(subdivision, meterDen);
  const stemPositions = STEM_POSITIONS[subdivision];
  const firstX = Math.min(...stemPositions);
  const lastX = Math.max(...stemPositions);
  const topY = subdivision === "triplet" ? 9 : 5;
  const beamCount = Math.max(0, Math.log2(noteValue / QUARTER_NOTE));

  // A single note has flags instead of beams.
  const beamShape = firstX === lastX ? "q5 2 4.5 6" : `H${lastX}`;
  const beams = Array.from(
    { length: beamCount },
    (_, index) => `M${firstX} ${topY + index * BEAM_SPACING}${beamShape}`,
  );
  if (subdivision === "swing") {
    // The second note of a dotted pair is half as long again.
    beams.push(
      `M${lastX} ${topY + beamCount * BEAM_SPACING}${beamCount > 0 ? "h-4" : "q2.5 2 2 6"}`,
    );
  }
  const stems = stemPositions.map((x) => `M${x} ${HEAD_Y - 1}V${topY}`);

  return (
    <Svg aria-hidden width={sizes.icon} height={sizes.icon} viewBox="0 0 24 24">
      <Path
        d={[...stems, ...beams].join("")}
        stroke={color}
        strokeWidth={1.4}
        strokeLinecap="square"
        fill="none"
      />
      {stemPositions.map((x) => (
        <Ellipse
          key={x}
          rx={2.1}
          ry={1.5}
          transform={`translate(${x - 2} ${HEAD_Y}) rotate(-20)`}
          stroke={color}
          strokeWidth={1.2}
          fill={noteValue === HALF_NOTE ? "none" : color}
        />
      ))}
      {subdivision === "swing" && (
        <Circle cx={firstX + 3.2} cy={HEAD_Y} r={1.1} fill={color} />
      )}
      {subdivision === "triplet" && (
        <SvgText
          x={14}
          y={6.8}
          textAnchor="middle"
          fontFamily={fonts.semiBold}
          fontSize={9}
          fill={color}
        >
          3
        </SvgText>
      )}
    </Svg>
  );
}
