import "expo-router/testing-library";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure } from "@testing-library/react-native";

import { server } from "./server";
import { FakeWebSocket } from "./socket";

// expo-router/testing-library mocks Reanimated, and a sheet cannot close with that mock.
jest.dontMock("react-native-reanimated");
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-network", () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));

configure({ asyncUtilTimeout: 5000 });

beforeAll(() => server.listen({ onUnhandledRequest: "error" }));
beforeEach(async () => {
  jest.clearAllMocks();
  server.resetHandlers();
  FakeWebSocket.reset();
  Object.defineProperty(globalThis, "WebSocket", { value: FakeWebSocket, configurable: true });
  await AsyncStorage.clear();
});
afterEach(() => jest.clearAllTimers());
afterAll(() => server.close());
