import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenScroll } from '@/components/ui/Screen';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen title="Page not found" backHref="/">
      <ScreenScroll>
        <EmptyState
          icon={Compass}
          title="There’s nothing at this address"
          message="The link may be old or incomplete."
          action={{ label: 'Go to Home', href: '/' }}
        />
      </ScreenScroll>
    </Screen>
  );
}
