import Lock from 'lucide-react-native/icons/lock';
import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { AVAILABILITY_LABELS } from '@/constants/navigation';
import { useMember } from '@/hooks/useAccount';
import { getPlatform, type PlatformKind } from '@/platform/services';

interface FeatureGateProps {
  /** The title of the screen that is shown in place of `children`. */
  title: string;
  onlyOn?: PlatformKind;
  isAdminOnly?: boolean;
  children: ReactNode;
}

const HOME_ACTION = { label: 'Go to Home', href: '/', variant: 'secondary' } as const;

export function PlatformUnavailableState({
  title,
  onlyOn,
}: {
  title: string;
  onlyOn: PlatformKind;
}): ReactNode {
  return (
    <EmptyState
      icon={onlyOn === 'web' ? Monitor : Smartphone}
      title={AVAILABILITY_LABELS[onlyOn]}
      message={`Open Firmkin ${onlyOn === 'web' ? 'in a browser' : 'on your phone'} to use ${title}.`}
      action={HOME_ACTION}
    />
  );
}

/** Renders a screen only on its platform and for its role, and otherwise says why not. */
export function FeatureGate({ title, onlyOn, isAdminOnly, children }: FeatureGateProps): ReactNode {
  const { isAdmin } = useMember();
  const isOtherPlatform = onlyOn !== undefined && onlyOn !== getPlatform().kind;
  if (!isOtherPlatform && (isAdmin || !isAdminOnly)) return children;

  return (
    <Screen title={title} backHref="/" isInSidebar>
      <ScreenScroll>
        {isOtherPlatform ? (
          <PlatformUnavailableState title={title} onlyOn={onlyOn} />
        ) : (
          <EmptyState
            icon={Lock}
            title="For admins only"
            message="Ask an admin of your company for the admin role."
            action={HOME_ACTION}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}
