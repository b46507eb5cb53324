import { useNavigation } from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import { useRef, useState } from "react";
import { type TextInputInstance, View } from "react-native";

import {
  accentsAtom,
  meterAtom,
  saveMeterAtom,
} from "../../../atoms/setupAtoms";
import { NOTE_VALUE_LABELS } from "../../../core/labels";
import { formatGrouping, parseGrouping } from "../../../core/meter/grouping";
import { COMMON_METERS, formatMeter } from "../../../core/meter/meters";
import { BEATS_PER_BAR_RANGE } from "../../../models/limits";
import { type Meter, NOTE_VALUES, resizeAccents } from "../../../models/Meter";
import { Button } from "../../../ui/Button";
import { ChipGrid } from "../../../ui/ChipGrid";
import { ListRow } from "../../../ui/ListRow";
import { Screen } from "../../../ui/Screen";
import { SectionHeader } from "../../../ui/SectionHeader";
import { SegmentedControl } from "../../../ui/SegmentedControl";
import { sizes } from "../../../ui/spacing";
import { Stepper } from "../../../ui/Stepper";
import { Text } from "../../../ui/Text";
import { TextField } from "../../../ui/TextField";
import { BeatGrid } from "../components/BeatGrid";
import { BeatShape } from "../components/BeatShape";

const METER_CHOICES = COMMON_METERS.map((value) => ({
  value,
  title: formatMeter(value),
}));

export function MeterScreen() {
  const navigation = useNavigation();
  const savedMeter = useAtomValue(meterAtom);
  const accents = useAtomValue(accentsAtom);
  const saveMeter = useSetAtom(saveMeterAtom);
  const [meterNum, setMeterNum] = useState(savedMeter.meterNum);
  const [meterDen, setMeterDen] = useState(savedMeter.meterDen);
  const [groupingText, setGroupingText] = useState(
    formatGrouping(savedMeter.grouping),
  );
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const groupingRef = useRef<TextInputInstance>(null);
  const grouping = parseGrouping(groupingText, meterNum);

  function selectCommonMeter(meter: Meter) {
    setMeterNum(meter.meterNum);
    setMeterDen(meter.meterDen);
    // A typed grouping that fits the meter is kept, unless the meter has its own.
    if (
      meter.grouping ||
      !parseGrouping(groupingText, meter.meterNum).isValid
    ) {
      setGroupingText(formatGrouping(meter.grouping));
    }
  }

  function submitForm() {
    setWasSubmitted(true);
    if (grouping.isValid) {
      saveMeter({ meterNum, meterDen, grouping: grouping.value });
      navigation.goBack();
    } else {
      // The field and its error may be scrolled out of view.
      groupingRef.current?.focus();
    }
  }

  return (
    <Screen title="Meter" footer={<Button label="Save" onPress={submitForm} />}>
      <SectionHeader title="Common" />
      <ChipGrid
        label="Common meters"
        choices={METER_CHOICES}
        selectedTitle={formatMeter({ meterNum, meterDen })}
        onSelect={selectCommonMeter}
      />

      <SectionHeader title="Custom" />
      <ListRow
        title="Beats per bar"
        trailing={
          <Stepper
            label="beats per bar"
            value={meterNum}
            range={BEATS_PER_BAR_RANGE}
            onChange={setMeterNum}
          />
        }
      />
      <Text>Note value</Text>
      <SegmentedControl
        label="Note value"
        values={NOTE_VALUES}
        selectedValue={meterDen}
        getLabel={String}
        onSelect={setMeterDen}
      />
      <TextField
        ref={groupingRef}
        label="Grouping (optional)"
        value={groupingText}
        onChangeText={setGroupingText}
        onSubmitEditing={submitForm}
        // The only numeric keypad with a plus key on both platforms.
        inputMode="tel"
        autoComplete="off"
        error={wasSubmitted ? grouping.message : undefined}
      />
      <Text variant="caption" color="onSurfaceVariant">
        Groups must add up to {meterNum}. BPM counts{" "}
        {NOTE_VALUE_LABELS[meterDen]}.
      </Text>

      <SectionHeader title="Preview" />
      <View aria-hidden>
        <BeatGrid
          accents={resizeAccents(accents, meterNum)}
          grouping={grouping.isValid ? grouping.value : null}
          cellHeight={sizes.button}
          Cell={BeatShape}
        />
      </View>
    </Screen>
  );
}
