import { type Href, router } from "expo-router";

const LINKABLE_PATH =
  /^\/((announcements|challenges|coaches|conversations|matches)\/[0-9a-f-]{36}(\/result)?)?$/;

/** Tells whether `path`, from a link or a notification, is a screen that they may open. */
export function isLinkablePath(path: unknown): path is Extract<Href, string> {
  return typeof path === "string" && LINKABLE_PATH.test(path);
}

/** Goes back, or to Match mode from a screen that a link opened directly. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
