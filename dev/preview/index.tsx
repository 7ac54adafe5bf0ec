import "@expo/metro-runtime";
import "./preview.css";
import { Root } from "@amical/mobile/src/Root";
import { registerRootComponent } from "expo";

import { browserAdapters } from "./browserAdapters";

// The end-to-end tests store the address of their own API process.
const apiUrl = localStorage.getItem("preview.apiUrl") ?? `http://${location.hostname}:8000`;

registerRootComponent(() => <Root adapters={browserAdapters} apiUrl={apiUrl} />);
