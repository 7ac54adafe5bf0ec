import type { Adapters, PushPermission } from "../src/adapters/types";

export function createTestAdapters(overrides: Partial<Adapters> = {}): Adapters {
  let storedValue: string | null = null;
  return {
    tokenStorage: {
      load: async () => storedValue,
      save: async (value) => void (storedValue = value),
      clear: async () => void (storedValue = null),
    },
    DateTimePicker: ({ renderTrigger }) => renderTrigger(jest.fn()),
    GroundMap: () => null,
    push: {
      getPermission: jest.fn(async (): Promise<PushPermission> => "granted"),
      requestPermission: jest.fn(async (): Promise<PushPermission> => "granted"),
      getToken: jest.fn(async () => null),
      openSystemSettings: jest.fn(async () => undefined),
      subscribeToTaps: jest.fn(() => jest.fn()),
    },
    share: {
      shareText: jest.fn(async () => undefined),
      shareViewAsImage: jest.fn(async () => undefined),
    },
    calendar: { addEvent: jest.fn(async () => "closed" as const) },
    openDirections: jest.fn(async () => undefined),
    setColorScheme: jest.fn(),
    ...overrides,
  };
}
