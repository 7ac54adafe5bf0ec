import { registerRootComponent } from "expo";

import { deviceAdapters } from "./src/adapters/deviceAdapters";
import { Root } from "./src/Root";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL must be the URL of the Amical server");

registerRootComponent(() => <Root adapters={deviceAdapters} apiUrl={apiUrl} />);
