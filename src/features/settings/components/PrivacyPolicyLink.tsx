import { Linking } from "react-native";

import { logError } from "../../../core/logError";
import { Icon } from "../../../ui/Icon";
import { ListButton } from "../../../ui/ListButton";

interface PrivacyPolicyLinkProps {
  url: string;
}

export function PrivacyPolicyLink({ url }: PrivacyPolicyLinkProps) {
  function openPolicy() {
    Linking.openURL(url).catch((error) => logError("Linking.openURL", error));
  }

  if (url === "") {
    return null;
  }
  return (
    <ListButton
      role="link"
      title="Privacy policy"
      trailing={<Icon source="open-in-new" />}
      onPress={openPolicy}
    />
  );
}
