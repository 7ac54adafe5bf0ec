import type { ComponentType, ReactNode, RefObject } from "react";
import type { ColorSchemeName, View } from "react-native";

export type TokenStorage = {
  load: () => Promise<string | null>;
  save: (value: string) => Promise<void>;
  clear: () => Promise<void>;
};

export type DateTimePickerProps = {
  mode: "date" | "time";
  label: string;
  /** Only the local fields that `mode` selects are meaningful. */
  value: Date;
  minimumDate?: Date;
  onChange: (value: Date) => void;
  renderTrigger: (openPicker: () => void) => ReactNode;
};

export type GroundMapProps = {
  lat: number;
  lng: number;
  /** Called when the map cannot be displayed. */
  onError: () => void;
};

export type PushPermission = "undetermined" | "granted" | "denied";

export type PushAdapter = {
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  /** Resolves to `null` on a device or build that has no push service. */
  getToken: () => Promise<string | null>;
  openSystemSettings: () => Promise<void>;
  /** Reports the data of each tapped push, including the one that launched the app. */
  subscribeToTaps: (listener: (data: Record<string, unknown>) => void) => () => void;
};

export type ShareAdapter = {
  shareText: (message: string) => Promise<void>;
  shareViewAsImage: (viewRef: RefObject<View | null>) => Promise<void>;
};

export type CalendarEvent = { title: string; location: string; startDate: Date; endDate: Date };

export type CalendarAdapter = {
  /** Opens the system's event editor, and resolves once it is closed. */
  addEvent: (event: CalendarEvent) => Promise<"closed" | "denied">;
};

export type Adapters = {
  tokenStorage: TokenStorage;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Fills its parent with a map that has a red dot. `null` in a build without a map API key. */
  GroundMap: ComponentType<GroundMapProps> | null;
  push: PushAdapter;
  share: ShareAdapter;
  calendar: CalendarAdapter;
  openDirections: (address: string) => Promise<void>;
  /** Sets the theme of the keyboard and of native dialogs. "unspecified" follows the device. */
  setColorScheme: (colorScheme: ColorSchemeName) => void;
};
