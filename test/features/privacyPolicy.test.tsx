import { fireEvent, render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { PrivacyPolicyLink } from "../../src/features/settings/components/PrivacyPolicyLink";

test("there is no link until the address is set", () => {
  render(<PrivacyPolicyLink url="" />);
  expect(screen.queryByRole("link")).toBeNull();
});

test("the link opens the address", () => {
  jest.mocked(Linking.openURL).mockResolvedValue();
  render(<PrivacyPolicyLink url="https://example.invalid/privacy" />);
  fireEvent.press(screen.getByRole("link"));
  expect(Linking.openURL).toHaveBeenCalledWith(
    "https://example.invalid/privacy",
  );
});
