import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { IconButton } from "./IconButton";
import { NoticeBar } from "./NoticeBar";
import { sizes, spacing } from "./spacing";
import { Text } from "./Text";

interface ScreenProps {
  title: string;
  /** Pass false if `children` is a list that scrolls itself. */
  scrollable?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  scrollable = true,
  footer,
  children,
}: ScreenProps) {
  const navigation = useNavigation();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <SafeAreaView style={styles.fill}>
        <View role="main" style={styles.column}>
          <View style={styles.header}>
            <IconButton
              icon="arrow-left"
              label="Back"
              onPress={() => navigation.goBack()}
            />
            <Text role="heading" variant="headline">
              {title}
            </Text>
          </View>
          {scrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          <View style={styles.footer}>
            <NoticeBar />
            {footer}
          </View>
        </View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    flex: 1,
    alignSelf: "center",
    width: "100%",
    maxWidth: sizes.maxContentWidth,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    padding: spacing.xs,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
