import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

interface ErrorTextProps {
  message: string;
  centered?: boolean;
}

export function ErrorText({ message, centered }: ErrorTextProps) {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="caption" color="error" centered={centered}>
      {message}
    </Text>
  );
}
