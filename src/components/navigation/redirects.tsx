import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useSessionStore } from '@/store/session';

/** Opens `href` and remembers the current route for `RedirectBack`. */
export function RedirectAndRemember({ href }: { href: string }): ReactNode {
  // Read once: the global href becomes `href` while this is still mounted.
  const [requestedHref] = useState(useUnstableGlobalHref());
  useEffect(() => {
    useSessionStore.setState({ returnHref: requestedHref });
  }, [requestedHref]);
  return <Redirect href={href} />;
}

/** Opens the route that `RedirectAndRemember` left, or Home. */
export function RedirectBack(): ReactNode {
  const [href] = useState(() => useSessionStore.getState().returnHref ?? '/');
  useEffect(() => {
    useSessionStore.setState({ returnHref: null });
  }, []);
  return <Redirect href={href} />;
}
