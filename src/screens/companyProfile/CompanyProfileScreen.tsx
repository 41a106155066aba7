import type { ReactNode } from 'react';
import { invalidateResources } from '@/api/queryClient';
import { SafetyMenu } from '@/components/safety/SafetyMenu';
import { QueryView } from '@/components/ui/QueryView';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { useCompanyProfile, type CompanyProfile } from '@/hooks/useCompanyProfile';
import { useRecordProfileView } from '@/hooks/useProfileViews';
import { AboutSection } from './AboutSection';
import { ArticlesSection } from './ArticlesSection';
import { MatchSection } from './MatchSection';
import { PeopleSection } from './PeopleSection';
import { ProfileHeader } from './ProfileHeader';
import { ProfileSkeleton } from './ProfileSkeleton';

function ProfileContent({ profile }: { profile: CompanyProfile }): ReactNode {
  const isBlockedEitherWay = !profile.isReachable && profile.status === 'active';
  useRecordProfileView(profile.id);
  return (
    <>
      <ProfileHeader profile={profile} />
      <MatchSection profile={profile} />
      <AboutSection profile={profile} />
      <PeopleSection profile={profile} />
      {!isBlockedEitherWay && <ArticlesSection companyId={profile.id} />}
    </>
  );
}

export function CompanyProfileScreen({ companyId }: { companyId: string }): ReactNode {
  const query = useCompanyProfile(companyId);
  const refreshControl = useRefreshControl(async () => {
    const [result] = await Promise.all([query.refetch(), invalidateResources(['articles'])]);
    return result;
  });
  const profile = query.data;

  return (
    <Screen
      title={profile?.name ?? 'Company'}
      backHref="/network"
      actions={
        profile && (
          <SafetyMenu
            subject={{ type: 'company', id: profile.id }}
            company={profile.isBlocked ? null : profile}
          />
        )
      }
    >
      <ScreenScroll refreshControl={refreshControl}>
        <QueryView query={query} skeleton={<ProfileSkeleton />}>
          {(loadedProfile) => <ProfileContent profile={loadedProfile} />}
        </QueryView>
      </ScreenScroll>
    </Screen>
  );
}
