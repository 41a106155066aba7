import { Redirect } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { use, useState, type ReactNode } from 'react';
import { AppStack } from '@/components/navigation/AppStack';
import { RedirectAndRemember } from '@/components/navigation/redirects';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { MemberContext } from '@/hooks/useAccount';

function SuspendedCompanyScreen({ companyName }: { companyName: string }): ReactNode {
  return (
    <Screen title="Company suspended">
      <ScreenScroll>
        <EmptyState
          icon={ShieldAlert}
          title={`${companyName} is suspended`}
          message="Its data is kept. Settings has the support address."
          action={{ label: 'Open Settings', href: '/settings' }}
        />
      </ScreenScroll>
    </Screen>
  );
}

/** The routes that need an active membership. Anyone else goes to Company Setup. */
export function MemberLayout(): ReactNode {
  const member = use(MemberContext);
  const [wasMember] = useState(member !== null);

  // A route of the company that the user has left is of no use in their next one.
  if (!member)
    return wasMember ? <Redirect href="/setup" /> : <RedirectAndRemember href="/setup" />;
  if (member.company.status === 'suspended')
    return <SuspendedCompanyScreen companyName={member.company.name} />;
  return <AppStack key={member.membership.id} />;
}
