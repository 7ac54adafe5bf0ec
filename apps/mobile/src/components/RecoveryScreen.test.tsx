import { Text } from "@amical/ui";
import { screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";

import { createTestAdapters } from "../../tests/adapters";
import { loadTestStore, pressButton } from "../../tests/render";
import * as rootLayout from "../app/_layout";
import { AppProviders } from "../AppProviders";

async function renderFailingApp() {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  const renderRoute = jest.fn().mockImplementation(() => {
    throw new Error("Render failure");
  });
  const store = await loadTestStore();
  renderRouter(
    {
      _layout: { ...rootLayout, default: () => <rootLayout.default /> },
      "(auth)/_layout": () => renderRoute(),
      "(auth)/index": () => null,
      "(app)/_layout": () => null,
      "(app)/profile": () => null,
    },
    {
      wrapper: ({ children }) => (
        <AppProviders store={store} adapters={createTestAdapters()}>
          {children}
        </AppProviders>
      ),
    },
  );
  return renderRoute;
}

it("shows the recovery screen after a render error", async () => {
  await renderFailingApp();

  expect(await screen.findByText("Something went wrong")).toBeOnTheScreen();
});

it("renders the app again on Restart", async () => {
  const renderRoute = await renderFailingApp();
  renderRoute.mockImplementation(() => <Text>Welcome</Text>);

  await pressButton("Restart Amical");

  expect(await screen.findByText("Welcome")).toBeOnTheScreen();
});
