import { useColors, useThemeName } from "@amical/ui";
import { type ReactNode, useState } from "react";
import { ActivityIndicator, Linking, StyleSheet } from "react-native";
import { WebView, type WebViewMessageEvent } from "react-native-webview";

import type { Adapters, GroundMapProps } from "../types";
import { buildMapPage } from "./mapPage";

type YandexMapSettings = {
  apiKey: string | undefined;
  /** The URL of the map page. Yandex accepts `apiKey` only with a Referer that it lists. */
  baseUrl: string | undefined;
};

export function createYandexMap({ apiKey, baseUrl }: YandexMapSettings): Adapters["GroundMap"] {
  if (!apiKey) return null;

  return function YandexMap({ lat, lng, onError }: GroundMapProps): ReactNode {
    const colors = useColors();
    const theme = useThemeName();
    const [isReady, setIsReady] = useState(false);
    const html = buildMapPage({ apiKey, lat, lng, theme, dotColor: colors.signal });

    function handleMessage({ nativeEvent }: WebViewMessageEvent): void {
      if (nativeEvent.data === "ready") setIsReady(true);
      else onError();
    }

    return (
      <>
        <WebView
          testID="yandex-map"
          source={{ html, baseUrl }}
          scrollEnabled={false}
          style={{ backgroundColor: colors.surfaceMuted }}
          onMessage={handleMessage}
          onError={onError}
          onContentProcessDidTerminate={onError}
          onRenderProcessGone={onError}
          // On iOS, the links to Yandex and its terms would otherwise replace the map.
          onOpenWindow={({ nativeEvent }) => Linking.openURL(nativeEvent.targetUrl)}
        />
        {!isReady && <ActivityIndicator color={colors.primary} style={StyleSheet.absoluteFill} />}
      </>
    );
  };
}
