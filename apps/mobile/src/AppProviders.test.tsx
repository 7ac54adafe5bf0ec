import { act } from "@testing-library/react-native";

import { renderScreen } from "../tests/render";
import { preferencesChanged } from "./store/preferences";

it("leaves native dialogs in the device's theme by default", async () => {
  const { adapters } = await renderScreen(() => null);

  expect(adapters.setColorScheme).toHaveBeenLastCalledWith("unspecified");
});

it("applies the selected theme to native dialogs", async () => {
  const { adapters, store } = await renderScreen(() => null);

  await act(async () => store.dispatch(preferencesChanged({ theme: "dark" })));

  expect(adapters.setColorScheme).toHaveBeenLastCalledWith("dark");
});
