import { addEventListener, getLinkingURL } from "expo-linking";
import { type Href, router } from "expo-router";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { isLinkablePath } from "../../lib/navigation";

/** The origin of a web URL, or the scheme of an app URL such as `amical://matches/1`. */
const URL_PREFIX = /^(https?:\/\/[^/]+|amical:\/)/;

/** Opens, once the visitor has signed in, the link that they followed while signed out. */
export function useLinkAfterSignIn(isSignedIn: boolean): void {
  const [initialUrl] = useState(getLinkingURL);
  const pendingPathRef = useRef<Href>(null);

  const storePendingPath = useEffectEvent((url: string | null) => {
    const path = url?.replace(URL_PREFIX, "");
    if (!isSignedIn && isLinkablePath(path) && path !== "/") pendingPathRef.current = path;
  });

  // `useLinkingURL` would not report a link that is followed a second time.
  useEffect(() => {
    storePendingPath(initialUrl);
    const subscription = addEventListener("url", ({ url }) => storePendingPath(url));
    return () => subscription.remove();
  }, [initialUrl]);

  useEffect(() => {
    if (!isSignedIn || !pendingPathRef.current) return;
    router.push(pendingPathRef.current, { withAnchor: true });
    pendingPathRef.current = null;
  }, [isSignedIn]);
}
