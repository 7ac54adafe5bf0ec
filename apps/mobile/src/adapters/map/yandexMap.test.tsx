import { fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { renderScreen } from "../../../tests/render";
import { createYandexMap } from "./yandexMap";

jest.mock("react-native-webview", () => ({ WebView: require("react-native").View }));

const SETTINGS = { apiKey: "test-key", baseUrl: "https://amical.example.org/" };

async function renderMap() {
  const YandexMap = createYandexMap(SETTINGS);
  const onError = jest.fn();
  await renderScreen(() => YandexMap && <YandexMap lat={48.8486} lng={2.4377} onError={onError} />);
  return { webView: await screen.findByTestId("yandex-map"), onError };
}

it.each([undefined, ""])("provides no map when apiKey is %p", (apiKey) => {
  expect(createYandexMap({ ...SETTINGS, apiKey })).toBeNull();
});

it("loads the page with apiKey under baseUrl", async () => {
  const { webView } = await renderMap();

  expect(webView.props.source).toEqual({
    html: expect.stringContaining("apikey=test-key"),
    baseUrl: SETTINGS.baseUrl,
  });
});

it("passes the coordinates to the page", async () => {
  const { webView } = await renderMap();

  expect(webView.props.source.html).toContain("[2.4377,48.8486]");
});

it("reports no error when the page posts ready", async () => {
  const { webView, onError } = await renderMap();

  fireEvent(webView, "message", { nativeEvent: { data: "ready" } });

  expect(onError).not.toHaveBeenCalled();
});

it.each(["script_error", "api_error", "timeout"])(
  "reports an error when the page posts %s",
  async (data) => {
    const { webView, onError } = await renderMap();

    fireEvent(webView, "message", { nativeEvent: { data } });

    expect(onError).toHaveBeenCalledTimes(1);
  },
);

it.each(["onError", "onContentProcessDidTerminate", "onRenderProcessGone"])(
  "reports an error when the WebView calls %s",
  async (handlerName) => {
    const { webView, onError } = await renderMap();

    webView.props[handlerName]();

    expect(onError).toHaveBeenCalledTimes(1);
  },
);

it("opens a link of the map in the browser", async () => {
  const { webView } = await renderMap();
  const targetUrl = "https://example.org/terms";

  fireEvent(webView, "openWindow", { nativeEvent: { targetUrl } });

  expect(Linking.openURL).toHaveBeenCalledWith(targetUrl);
});
