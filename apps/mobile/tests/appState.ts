import { act } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

export async function setAppState(status: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener(status)));
}
