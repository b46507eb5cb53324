import { useNavigation } from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import { useRef, useState } from "react";
import { StyleSheet, type TextInputInstance, View } from "react-native";

import {
  accentsAtom,
  meterAtom,
  saveMeterAtom,
} from "../../../atoms/setupAtoms";
import { capitalizeText } from "../../../core/labels";
import { formatGrouping } from "../../../core/meter/grouping";
import {
  createMeterDraft,
  parseMeterDraft,
  selectCommonMeter,
  setMeterNum,
} from "../../../core/meter/meterDraft";
import {
  COMMON_GROUPINGS,
  COMMON_METERS,
  formatMeter,
} from "../../../core/meter/meters";
import { getTempoUnitName } from "../../../core/meter/noteNames";
import { BEATS_PER_BAR_RANGE } from "../../../models/limits";
import {
  isCompound,
  NOTE_VALUES,
  resizeAccents,
  TEMPO_UNITS,
} from "../../../models/Meter";
import { Button } from "../../../ui/Button";
import { ChipGrid } from "../../../ui/ChipGrid";
import { ListRow } from "../../../ui/ListRow";
import { Row } from "../../../ui/Row";
import { Screen } from "../../../ui/Screen";
import { SectionHeader } from "../../../ui/SectionHeader";
import { SegmentedControl } from "../../../ui/SegmentedControl";
import { Stepper } from "../../../ui/Stepper";
import { Text } from "../../../ui/Text";
import { TextField } from "../../../ui/TextField";
import { BeatGrid } from "../components/BeatGrid";
import { BeatShape } from "../components/BeatShape";

const METER_CHOICES = COMMON_METERS.map((value) => ({
  value,
  title: formatMeter(value),
}));

function getGroupingTitle(groupingText: string): string {
  return groupingText || "None";
}

export function MeterScreen() {
  const navigation = useNavigation();
  const savedMeter = useAtomValue(meterAtom);
  const accents = useAtomValue(accentsAtom);
  const saveMeter = useSetAtom(saveMeterAtom);
  const [draft, setDraft] = useState(() => createMeterDraft(savedMeter));
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const groupingRef = useRef<TextInputInstance>(null);
  const { meterNum, meterDen } = draft;
  const meter = parseMeterDraft(draft);
  const grouping = meter.isValid ? meter.value.grouping : null;
  const commonGroupings = COMMON_GROUPINGS[meterNum];

  function submitForm() {
    setWasSubmitted(true);
    if (meter.isValid) {
      saveMeter(meter.value);
      navigation.goBack();
    } else {
      // The field and its error may be scrolled out of view.
      groupingRef.current?.focus();
    }
  }

  return (
    <Screen footer={<Button label="Save" onPress={submitForm} />}>
      <SectionHeader title="Common" />
      <ChipGrid
        label="Common meters"
        choices={METER_CHOICES}
        selectedTitle={formatMeter(draft)}
        onSelect={(value) => setDraft(selectCommonMeter(draft, value))}
      />

      <SectionHeader title="Custom" />
      <ListRow
        title="Beats per bar"
        trailing={
          <Stepper
            label="beats per bar"
            value={meterNum}
            range={BEATS_PER_BAR_RANGE}
            onChange={(value) => setDraft(setMeterNum(draft, value))}
          />
        }
      />
      <Row style={styles.noteValueRow}>
        <Text style={styles.noteValueLabel}>Note value</Text>
        <View style={styles.noteValues}>
          <SegmentedControl
            label="Note value"
            values={NOTE_VALUES}
            selectedValue={meterDen}
            getLabel={String}
            onSelect={(value) => setDraft({ ...draft, meterDen: value })}
          />
        </View>
      </Row>
      <TextField
        ref={groupingRef}
        label="Grouping (optional)"
        value={draft.groupingText}
        onChangeText={(groupingText) =>
          setDraft({ ...draft, groupingText, isGroupingTyped: true })
        }
        onSubmitEditing={submitForm}
        // The only numeric keypad with a plus key on both platforms.
        inputMode="tel"
        autoComplete="off"
        error={wasSubmitted ? meter.message : undefined}
      />
      {commonGroupings && (
        <ChipGrid
          label="Common groups"
          choices={["", ...commonGroupings].map((value) => ({
            value,
            title: getGroupingTitle(value),
          }))}
          selectedTitle={
            meter.isValid ? getGroupingTitle(formatGrouping(grouping)) : ""
          }
          onSelect={(groupingText) =>
            setDraft({ ...draft, groupingText, isGroupingTyped: false })
          }
        />
      )}

      {isCompound(grouping) ? (
        <>
          <SectionHeader title="BPM counts" />
          <SegmentedControl
            label="BPM counts"
            values={TEMPO_UNITS}
            selectedValue={draft.tempoUnit}
            getLabel={(tempoUnit) =>
              capitalizeText(getTempoUnitName({ meterDen, tempoUnit }))
            }
            onSelect={(tempoUnit) => setDraft({ ...draft, tempoUnit })}
          />
        </>
      ) : (
        <Text variant="caption" color="onSurfaceVariant">
          Groups must add up to {meterNum}. BPM counts{" "}
          {getTempoUnitName({ meterDen, tempoUnit: "cell" })}.
        </Text>
      )}

      <View aria-hidden>
        <BeatGrid
          accents={resizeAccents(accents, meterNum)}
          grouping={grouping}
          style={styles.preview}
          Cell={BeatShape}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  noteValueRow: { alignItems: "center" },
  noteValueLabel: { flex: 1 },
  noteValues: { flex: 2 },
  preview: { minHeight: 72 },
});
