import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useLayout } from '@/hooks/useLayout';
import { TAB_ENTRIES, TabBar } from './TabBar';

export function TabsLayout(): ReactNode {
  const { isWeb, hasSidebar } = useLayout();
  return (
    <Tabs
      backBehavior={isWeb ? 'fullHistory' : 'firstRoute'}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => !hasSidebar && <TabBar {...props} />}
    >
      {Object.keys(TAB_ENTRIES).map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
