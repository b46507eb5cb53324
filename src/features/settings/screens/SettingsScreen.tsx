import { useAtom, useAtomValue, useSetAtom } from "jotai";

import { switchDecimalsAtom } from "../../../atoms/currentPresetAtoms";
import { hasHapticsAtom } from "../../../atoms/deviceAtoms";
import {
  countInAtom,
  createSettingAtom,
  decimalBpmAtom,
  hapticsEnabledAtom,
  keepAwakeEnabledAtom,
  swingPercentAtom,
  themeSettingAtom,
} from "../../../atoms/settingsAtoms";
import { SWING_PERCENT_RANGE } from "../../../models/limits";
import { THEMES } from "../../../models/Settings";
import { DeferredMount } from "../../../ui/DeferredMount";
import { Icon } from "../../../ui/Icon";
import { ListButton } from "../../../ui/ListButton";
import { ListRow } from "../../../ui/ListRow";
import { Screen } from "../../../ui/Screen";
import { SectionHeader } from "../../../ui/SectionHeader";
import { SegmentedControl } from "../../../ui/SegmentedControl";
import { Stepper } from "../../../ui/Stepper";
import { SwitchRow } from "../../../ui/SwitchRow";
import { useOpenScreen } from "../../../ui/useOpenScreen";
import { APP_NAME_AND_VERSION } from "../appInfo";

const THEME_LABELS = { light: "Light", dark: "Dark", system: "System" };

const mixWithOthersAtom = createSettingAtom("mixWithOthers");

export function SettingsScreen() {
  const openAbout = useOpenScreen("About");
  const [theme, setTheme] = useAtom(themeSettingAtom);
  const decimalBpm = useAtomValue(decimalBpmAtom);
  const switchDecimals = useSetAtom(switchDecimalsAtom);
  const [swingPercent, setSwingPercent] = useAtom(swingPercentAtom);
  const [countIn, setCountIn] = useAtom(countInAtom);
  const [keepAwake, setKeepAwake] = useAtom(keepAwakeEnabledAtom);
  const [haptics, setHaptics] = useAtom(hapticsEnabledAtom);
  const [mixWithOthers, setMixWithOthers] = useAtom(mixWithOthersAtom);
  const hasHaptics = useAtomValue(hasHapticsAtom);

  return (
    <Screen>
      <SectionHeader title="Theme" />
      <SegmentedControl
        label="Theme"
        values={THEMES}
        selectedValue={theme}
        getLabel={(value) => THEME_LABELS[value]}
        onSelect={setTheme}
      />

      <SectionHeader title="Tempo" />
      <SwitchRow
        testID="setting-decimal"
        icon="decimal"
        title="Decimal BPM"
        caption="Set the tempo in steps of 0.1"
        value={decimalBpm}
        onChange={switchDecimals}
      />
      <ListRow
        icon="music-note-eighth-dotted"
        title="Swing ratio"
        caption="50% is straight"
        trailing={
          <Stepper
            label="swing ratio"
            unit="%"
            value={swingPercent}
            range={SWING_PERCENT_RANGE}
            onChange={setSwingPercent}
          />
        }
      />
      <SwitchRow
        testID="setting-count-in"
        icon="numeric-1-circle-outline"
        title="Count-in"
        caption="One bar before playback starts"
        value={countIn}
        onChange={setCountIn}
      />

      <DeferredMount>
        <SectionHeader title="While playing" />
        <SwitchRow
          testID="setting-keep-awake"
          icon="cellphone-check"
          title="Keep screen awake"
          caption="Only while the metronome plays"
          value={keepAwake}
          onChange={setKeepAwake}
        />
        <SwitchRow
          testID="setting-mix"
          icon="music-box-multiple-outline"
          title="Play with other apps"
          caption="Keep clicking when you start music"
          value={mixWithOthers}
          onChange={setMixWithOthers}
        />
        {hasHaptics && (
          <SwitchRow
            testID="setting-haptics"
            icon="vibrate"
            title="Haptics"
            caption="A pulse on every beat"
            value={haptics}
            onChange={setHaptics}
          />
        )}

        <SectionHeader title="About" />
        <ListButton
          icon="information-outline"
          title={APP_NAME_AND_VERSION}
          caption="Privacy and licences"
          trailing={<Icon source="chevron-right" />}
          onPress={openAbout}
        />
      </DeferredMount>
    </Screen>
  );
}
