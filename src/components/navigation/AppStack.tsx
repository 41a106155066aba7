import { Stack } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { use, type ReactNode } from 'react';
import { MAX_STACK_DEPTH, StackDepthContext } from '@/components/ui/ScreenContext';

function StackEntry({ routeKey, children }: { routeKey: string; children: ReactNode }): ReactNode {
  const parentDepth = use(StackDepthContext);
  const depth = useNavigationState(({ routes }) => {
    const coveringScreenCount = routes
      .slice(routes.findIndex(({ key }) => key === routeKey) + 1)
      .reduce((count, { state }) => count + (state?.type === 'stack' ? state.routes.length : 1), 0);
    // With the upper bound, a navigation renders only the entries near the top again.
    return Math.min(parentDepth + coveringScreenCount, MAX_STACK_DEPTH);
  });
  return <StackDepthContext value={depth}>{children}</StackDepthContext>;
}

/** A stack without headers that tells each `Screen` how many others cover it. */
export function AppStack(): ReactNode {
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <StackEntry routeKey={route.key}>{children}</StackEntry>
      )}
    />
  );
}
