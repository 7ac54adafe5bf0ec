import type { YMapCenterZoomLocation, YMapProps, YMapTheme } from "@yandex/ymaps3-types";

export const MAP_LOAD_TIMEOUT_MS = 10_000;
/** Shows a whole town, because coordinates are accurate only to the commune. */
const ZOOM_LEVEL = 12;

export type MapPageOptions = {
  apiKey: string;
  lat: number;
  lng: number;
  theme: YMapTheme;
  dotColor: string;
};

/**
 * Returns the HTML document that draws a Yandex map with a dot at `lat` and `lng`.
 *
 * The page posts "ready" to the WebView, or else "script_error", "api_error" or "timeout". The
 * WebView's own error events do not report a failed script.
 */
export function buildMapPage({ apiKey, lat, lng, theme, dotColor }: MapPageOptions): string {
  // Yandex Maps has no French locale.
  const scriptUrl = `https://api-maps.yandex.ru/v3/?apikey=${encodeURIComponent(apiKey)}&lang=en_RU`;
  const location: YMapCenterZoomLocation = { center: [lng, lat], zoom: ZOOM_LEVEL };
  // Without behaviors, a drag on the map scrolls the screen.
  const mapProps: YMapProps = { location, theme, behaviors: [] };

  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<style>
  html, body, #map { height: 100%; margin: 0; }
  #dot {
    width: 14px;
    height: 14px;
    border: 3px solid white;
    border-radius: 50%;
    background: ${dotColor};
    box-shadow: 0 0 0 11px ${dotColor}38;
    transform: translate(-50%, -50%);
  }
</style>
<div id="map"></div>
<script>
  const mapProps = ${JSON.stringify(mapProps)};
  const timer = setTimeout(() => postStatus("timeout"), ${MAP_LOAD_TIMEOUT_MS});

  function postStatus(status) {
    clearTimeout(timer);
    window.ReactNativeWebView.postMessage(status);
  }

  async function drawMap() {
    await ymaps3.ready;
    const dot = document.createElement("div");
    dot.id = "dot";
    const map = new ymaps3.YMap(document.getElementById("map"), mapProps);
    map.addChild(new ymaps3.YMapDefaultSchemeLayer({}));
    map.addChild(new ymaps3.YMapDefaultFeaturesLayer({}));
    map.addChild(new ymaps3.YMapMarker({ coordinates: mapProps.location.center }, dot));
  }

  const script = document.createElement("script");
  script.src = "${scriptUrl}";
  script.onerror = () => postStatus("script_error");
  script.onload = () => drawMap().then(() => postStatus("ready"), () => postStatus("api_error"));
  document.head.append(script);
</script>
</html>`;
}
