import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { usePushPermission } from '@/hooks/usePushPermission';

/** Offers push, and so explains the system's prompt before it appears. */
export function PushNotice({ onDismiss }: { onDismiss?(): void }): ReactNode {
  const { permission, enablePush } = usePushPermission();
  if (permission === 'unsupported')
    return <Notice message="These settings apply to the Firmkin app on your phone." />;
  if (permission !== 'askable' && permission !== 'blocked') return null;

  const isBlocked = permission === 'blocked';
  return (
    <Notice
      icon={BellRing}
      title={isBlocked ? 'Push is off on this phone' : 'Don’t miss a reply'}
      message={
        isBlocked
          ? 'Allow notifications for Firmkin in your phone’s settings.'
          : 'Get a push when a company writes, proposes a meeting or wants to link.'
      }
    >
      <Button label={isBlocked ? 'Open phone settings' : 'Turn on push'} onPress={enablePush} />
      {onDismiss && <Button label="Not now" variant="ghost" onPress={() => onDismiss()} />}
    </Notice>
  );
}
