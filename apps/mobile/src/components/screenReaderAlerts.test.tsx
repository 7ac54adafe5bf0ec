import { Banner, TextField } from "@amical/ui";
import Info from "lucide-react-native/icons/info";
import { AccessibilityInfo } from "react-native";

import { renderScreen } from "../../tests/render";

it("announces the error of a field with its label", async () => {
  await renderScreen(() => <TextField label="Club" error="Required" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Club, Required");
});

it("announces an error banner", async () => {
  await renderScreen(() => <Banner tone="danger" icon={Info} message="Not saved" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Not saved");
});

it("does not announce an informative banner", async () => {
  await renderScreen(() => <Banner tone="neutral" icon={Info} message="No answer yet" />);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
