import { useState } from "react";

import { Icon } from "../../../ui/Icon";
import { ListButton } from "../../../ui/ListButton";
import { Text } from "../../../ui/Text";

interface LicenseRowProps {
  name: string;
  text: string;
}

export function LicenseRow({ name, text }: LicenseRowProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListButton
        title={name}
        aria-expanded={isExpanded}
        trailing={<Icon source={isExpanded ? "chevron-up" : "chevron-down"} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Text variant="caption" color="onSurfaceVariant">
          {text}
        </Text>
      )}
    </>
  );
}
