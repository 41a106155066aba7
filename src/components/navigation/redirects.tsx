import { Redirect, useSegments, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useSessionStore } from '@/store/session';

const GUARD_SEGMENTS = ['(authenticated)', '(member)'];

let lastCompleteHref = '/';

/** Returns null while a guard layout shows no navigator: the router then reports only the layout. */
function useCompleteHref(): string | null {
  const href = useUnstableGlobalHref();
  const segments: string[] = useSegments();
  return GUARD_SEGMENTS.includes(segments.at(-1) ?? '') ? null : href;
}

/** Mounted from the start, so that a guard knows the requested route after it has waited for data. */
export function RouteTracker(): null {
  const href = useCompleteHref();
  useEffect(() => {
    lastCompleteHref = href ?? lastCompleteHref;
  }, [href]);
  return null;
}

/** Opens `href` and remembers the requested route for `RedirectBack`. */
export function RedirectAndRemember({ href }: { href: string }): ReactNode {
  // Read once: the current route becomes `href` while this is still mounted.
  const [requestedHref] = useState(useCompleteHref() ?? lastCompleteHref);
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
