import { ExpoRoot } from 'expo-router';
import type { ComponentProps, ComponentType, ReactNode } from 'react';
import { startApp } from '@/hooks/startApp';
import { setPlatformServices, type PlatformServices } from '@/platform/services';

type RouteContext = ComponentProps<typeof ExpoRoot>['context'];

/** Returns the app's root component. Each entry point passes its own `platformServices`. */
export function createRoot(
  platformServices: PlatformServices,
  routeContext: RouteContext,
): ComponentType {
  setPlatformServices(platformServices);
  void startApp();
  return function Root(): ReactNode {
    return <ExpoRoot context={routeContext} />;
  };
}
