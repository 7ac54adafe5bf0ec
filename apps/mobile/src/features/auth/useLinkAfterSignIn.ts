import { useLinkingURL } from "expo-linking";
import { type Href, router } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";

import { isLinkablePath } from "../../lib/navigation";

/** The origin of a web URL, or the scheme of an app URL such as `amical://matches/1`. */
const URL_PREFIX = /^(https?:\/\/[^/]+|amical:\/)/;

/** Opens, once the visitor has signed in, the link that they followed while signed out. */
export function useLinkAfterSignIn(isSignedIn: boolean): void {
  const url = useLinkingURL();
  const pendingPathRef = useRef<Href>(null);

  const storePendingPath = useEffectEvent((path: string | undefined) => {
    if (!isSignedIn && isLinkablePath(path) && path !== "/") pendingPathRef.current = path;
  });
  useEffect(() => storePendingPath(url?.replace(URL_PREFIX, "")), [url]);

  useEffect(() => {
    if (!isSignedIn || !pendingPathRef.current) return;
    router.push(pendingPathRef.current, { withAnchor: true });
    pendingPathRef.current = null;
  }, [isSignedIn]);
}
