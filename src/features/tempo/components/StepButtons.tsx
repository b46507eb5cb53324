import { useAtomValue, useSetAtom } from "jotai";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { decimalBpmAtom } from "../../../atoms/settingsAtoms";
import {
  canDecreaseBpmAtom,
  canIncreaseBpmAtom,
  shiftBpmAtom,
} from "../../../atoms/tempoAtoms";
import { formatBpm, getBpmStep } from "../../../core/tempo/bpm";
import { Icon } from "../../../ui/Icon";
import { radius, sizes, spacing } from "../../../ui/spacing";
import { Text } from "../../../ui/Text";
import { MAX_COMPACT_FONT_SCALE } from "../../../ui/theme";
import { useTheme } from "../../../ui/ThemeProvider";
import { Touchable } from "../../../ui/Touchable";
import { useRepeatPress } from "../../../ui/useRepeatPress";

const DIRECTIONS = {
  down: {
    sign: -1,
    symbol: "−",
    icon: "minus",
    label: "Slower",
    isEnabledAtom: canDecreaseBpmAtom,
  },
  up: {
    sign: 1,
    symbol: "+",
    icon: "plus",
    label: "Faster",
    isEnabledAtom: canIncreaseBpmAtom,
  },
} as const;

interface StepButtonProps {
  direction: keyof typeof DIRECTIONS;
  stepBpm: number;
  width: number;
  testID: string;
}

function StepButton({ direction, stepBpm, width, testID }: StepButtonProps) {
  const { sign, symbol, icon, label, isEnabledAtom } = DIRECTIONS[direction];
  const { colors } = useTheme();
  const decimalBpm = useAtomValue(decimalBpmAtom);
  const shiftBpm = useSetAtom(shiftBpmAtom);
  const pressProps = useRepeatPress(
    () => shiftBpm(sign * stepBpm),
    useAtomValue(isEnabledAtom),
  );
  return (
    <Touchable
      testID={testID}
      aria-label={`${label} by ${formatBpm(stepBpm)}`}
      {...pressProps}
      style={[styles.button, { width, backgroundColor: colors.surface }]}
    >
      {decimalBpm ? (
        <Text variant="title" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {symbol}
          {formatBpm(stepBpm)}
        </Text>
      ) : (
        <Icon source={icon} color="onSurface" />
      )}
    </Touchable>
  );
}

interface StepButtonsProps extends Pick<
  StepButtonProps,
  "direction" | "width"
> {
  /** Runs from the coarse button to the fine one. */
  flexDirection: ViewStyle["flexDirection"];
}

export function StepButtons({ flexDirection, ...props }: StepButtonsProps) {
  const decimalBpm = useAtomValue(decimalBpmAtom);
  return (
    <View style={[styles.buttons, { flexDirection }]}>
      {decimalBpm && (
        <StepButton
          {...props}
          stepBpm={1}
          testID={`bpm-${props.direction}-coarse`}
        />
      )}
      <StepButton
        {...props}
        stepBpm={getBpmStep(decimalBpm)}
        testID={`bpm-${props.direction}`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
  button: {
    alignItems: "center",
    justifyContent: "center",
    height: sizes.touchTarget,
    borderRadius: radius.full,
  },
});
