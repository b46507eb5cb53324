import { FlatList, StyleSheet, View } from "react-native";

import { DeferredMount } from "../../../ui/DeferredMount";
import { Screen } from "../../../ui/Screen";
import { SectionHeader } from "../../../ui/SectionHeader";
import { spacing } from "../../../ui/spacing";
import { Text } from "../../../ui/Text";
import { APP_NAME_AND_VERSION, PRIVACY_POLICY_URL } from "../appInfo";
import { LicenseRow } from "../components/LicenseRow";
import { PrivacyPolicyLink } from "../components/PrivacyPolicyLink";
import licenses from "../licenses.json";

const LICENSE_ROWS = licenses
  .flatMap(({ names, text }) => names.map((name) => ({ name, text })))
  .sort((a, b) => (a.name.toLowerCase() < b.name.toLowerCase() ? -1 : 1));

export function AboutScreen() {
  return (
    <Screen scrollable={false}>
      <DeferredMount>
        <FlatList
          data={LICENSE_ROWS}
          keyExtractor={({ name }) => name}
          renderItem={({ item }) => <LicenseRow {...item} />}
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <View style={styles.header}>
              <SectionHeader title="Version" />
              <Text>{APP_NAME_AND_VERSION}</Text>
              <SectionHeader title="Privacy" />
              <Text>
                Tactwell has no account, collects no data and sends nothing
                anywhere. Your settings and presets stay on your phone, and
                leave it only in your own backup or phone-to-phone transfer.
              </Text>
              <PrivacyPolicyLink url={PRIVACY_POLICY_URL} />
              <SectionHeader title="Open-source licences" />
            </View>
          }
        />
      </DeferredMount>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  header: { gap: spacing.sm },
});
