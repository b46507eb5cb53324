import { StyleSheet, View } from "react-native";
import Svg, { G, Line, Polyline, Text as SvgText } from "react-native-svg";

import { getGraphRange, GRAPH_WINDOW_MS } from "../../../core/drift/driftRun";
import { formatBpm } from "../../../core/tempo/bpm";
import type { Drift, DriftSample } from "../../../models/Drift";
import { spacing } from "../../../ui/spacing";
import { Text } from "../../../ui/Text";
import { fonts } from "../../../ui/theme";
import { useTheme } from "../../../ui/ThemeProvider";
import { useLayoutSize } from "../../../ui/useLayoutSize";

const GRAPH_HEIGHT = 68;
const AXIS_WIDTH = 36;
const LABEL_FONT_SIZE = 11;
const PLOT_TOP = LABEL_FONT_SIZE / 2;
const PLOT_HEIGHT = GRAPH_HEIGHT - LABEL_FONT_SIZE;

const INSTRUCTION = "The click wanders. Hold the target tempo.";

interface DriftGraphProps {
  drift: Drift;
  samples: readonly DriftSample[];
}

export function DriftGraph({ drift, samples }: DriftGraphProps) {
  const { colors } = useTheme();
  const [size, handleLayout] = useLayoutSize();
  const width = size?.width ?? AXIS_WIDTH;
  const { min, max } = getGraphRange(drift, samples);
  const latestSample = samples.at(-1);

  function getX(timeMs: number) {
    const ageMs = Math.min(GRAPH_WINDOW_MS, (latestSample?.t ?? 0) - timeMs);
    return width - ((width - AXIS_WIDTH) * ageMs) / GRAPH_WINDOW_MS;
  }

  function getY(bpm: number) {
    return PLOT_TOP + (PLOT_HEIGHT * (max - bpm)) / (max - min);
  }

  // Near 20 or 400 BPM a limit's label would overlap the target's.
  const limits = [min, max].filter(
    (bpm) => Math.abs(getY(bpm) - getY(drift.targetBpm)) >= LABEL_FONT_SIZE,
  );

  return (
    <View
      testID="drift-graph"
      accessible
      role="img"
      aria-label={`Graph of the tempo over the last 30 seconds, around ${formatBpm(drift.targetBpm)} BPM. ${INSTRUCTION}`}
      onLayout={handleLayout}
      style={styles.graph}
    >
      <Svg width="100%" height={GRAPH_HEIGHT}>
        {[drift.targetBpm, ...limits].map((bpm, index) => (
          <G key={index} transform={`translate(0 ${getY(bpm)})`}>
            <SvgText
              y={LABEL_FONT_SIZE / 3}
              fontFamily={fonts.regular}
              fontSize={LABEL_FONT_SIZE}
              fill={colors.onSurfaceVariant}
            >
              {formatBpm(bpm)}
            </SvgText>
            {bpm === drift.targetBpm ? (
              <Line
                x1={AXIS_WIDTH}
                x2={width}
                stroke={colors.accent}
                strokeWidth={1.5}
                strokeDasharray="4 4"
              />
            ) : (
              <Line x1={AXIS_WIDTH} x2={width} stroke={colors.outlineVariant} />
            )}
          </G>
        ))}
        <Polyline
          points={samples
            .map(({ t, bpm }) => `${getX(t)},${getY(bpm)}`)
            .join(" ")}
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinejoin="round"
          fill="none"
        />
      </Svg>
      {latestSample ? (
        <View style={styles.legend}>
          <Text variant="caption" color="onSurfaceVariant">
            30 s ago
          </Text>
          <Text variant="captionStrong" color="primary" tabular>
            {`Now ${formatBpm(latestSample.bpm, { padTenths: true })}`}
          </Text>
        </View>
      ) : (
        <Text variant="caption" color="onSurfaceVariant" centered>
          {INSTRUCTION}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  graph: { gap: spacing.xs },
  legend: {
    flexDirection: "row",
    justifyContent: "space-between",
    marginStart: AXIS_WIDTH,
  },
});
