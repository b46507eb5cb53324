import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { isTempoLockedAtom } from "../../../atoms/tempoAtoms";
import { Row } from "../../../ui/Row";
import { spacing } from "../../../ui/spacing";
import { useLayoutSize } from "../../../ui/useLayoutSize";
import {
  getMaxTempoHeight,
  getTempoLayout,
  WHEEL_DIAMETER_RANGE,
} from "../tempoLayout";
import { StepButtons } from "./StepButtons";
import { TempoReadout } from "./TempoReadout";
import { TempoWheel } from "./TempoWheel";

/** The readout's width, relative to the wheel's diameter. */
const READOUT_RATIO = 0.62;
const READOUT_RATIO_WITH_OVERLAY = 0.42;

interface TempoControlProps {
  /** Drawn inside the ring, around the number. It fills the wheel's square. */
  overlay?: ReactNode;
  onPressNumber: () => void;
}

export function TempoControl({ overlay, onPressNumber }: TempoControlProps) {
  const [size, handleLayout] = useLayoutSize();
  const hasButtons = !useAtomValue(isTempoLockedAtom);
  const { diameter, buttonPosition, buttonWidth } = getTempoLayout(
    size ?? { width: 0, height: 0 },
    hasButtons,
  );
  const readoutWidth =
    diameter * (overlay ? READOUT_RATIO_WITH_OVERLAY : READOUT_RATIO);
  const isBeside = buttonPosition === "beside";
  return (
    <View
      onLayout={handleLayout}
      style={[
        styles.area,
        size ? { maxHeight: getMaxTempoHeight(size.width) } : styles.unmeasured,
      ]}
    >
      <View style={styles.centeredLayer}>
        <View>
          <TempoWheel diameter={diameter} hasFadedTicks={Boolean(overlay)} />
          <View style={styles.overlay}>{overlay}</View>
          <View style={styles.centeredLayer}>
            <TempoReadout width={readoutWidth} onPress={onPressNumber} />
          </View>
        </View>
        {hasButtons && (
          <Row style={isBeside && [styles.centeredLayer, styles.buttonsBeside]}>
            <StepButtons
              direction="down"
              width={buttonWidth}
              flexDirection={isBeside ? "column" : "row"}
            />
            <StepButtons
              direction="up"
              width={buttonWidth}
              flexDirection={isBeside ? "column" : "row-reverse"}
            />
          </Row>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 3,
    flexBasis: WHEEL_DIAMETER_RANGE.min,
    marginVertical: "auto",
  },
  unmeasured: { opacity: 0 },
  // Absolute, so that the wheel's size never feeds back into the measured area.
  centeredLayer: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    pointerEvents: "box-none",
  },
  overlay: {
    position: "absolute",
    inset: 0,
    overflow: "hidden",
    pointerEvents: "none",
  },
  buttonsBeside: { justifyContent: "space-between" },
});
