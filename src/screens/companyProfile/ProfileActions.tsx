import Archive from 'lucide-react-native/icons/archive';
import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Pencil from 'lucide-react-native/icons/pencil';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { AdminAnswerHint } from '@/components/links/AnswerButtons';
import { LinkActionButton } from '@/components/links/LinkActionButton';
import { LinkRequestNotes } from '@/components/links/LinkRequestNotes';
import { RequestLinkButton } from '@/components/links/RequestLinkButton';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Stack';
import { useMember } from '@/hooks/useAccount';
import { useActionStyle } from '@/hooks/useActionStyle';
import { useCompanyBlockAction } from '@/hooks/useBlocks';
import type { CompanyProfile } from '@/hooks/useCompanyProfile';
import { useLink } from '@/hooks/useLinks';
import { getThreadHref } from '@/lib/conversationId';
import { formatDate } from '@/lib/dates';

interface ProfileProps {
  profile: CompanyProfile;
}

function OwnCompanyActions(): ReactNode {
  const { isAdmin } = useMember();
  const style = useActionStyle();
  return (
    <Row gap="sm" wraps>
      {isAdmin && (
        <Button label="Edit profile" icon={Pencil} href="/company-admin/profile" style={style} />
      )}
      <Button label="QR card" icon={QrCode} variant="secondary" href="/qr-card" style={style} />
    </Row>
  );
}

function UnreachableNotice({ profile }: ProfileProps): ReactNode {
  const { isAdmin } = useMember();
  const unblockCompany = useCompanyBlockAction('unblock');
  const { linkId, name } = profile;

  if (profile.isBlocked) {
    return (
      <Notice tone="error" icon={Ban} message={`Your company has blocked ${name}.`}>
        {isAdmin && (
          <Button
            label="Unblock"
            variant="secondary"
            isLoading={unblockCompany.isPending}
            onPress={() => unblockCompany.run(profile)}
          />
        )}
      </Notice>
    );
  }
  if (profile.status === 'archived') {
    return (
      <Notice tone="neutral" icon={Archive} message="This company is no longer on Firmkin.">
        {isAdmin && linkId && profile.linkStatus === 'linked' && (
          <LinkActionButton action="unlink" linkId={linkId} companyName={name} />
        )}
      </Notice>
    );
  }
  return <Notice tone="neutral" message="This company can’t be contacted on Firmkin." />;
}

function LinkActions({ profile }: ProfileProps): ReactNode {
  const { company: ownCompany, isAdmin } = useMember();
  const style = useActionStyle();
  const { linkStatus, linkId, canRequestAt } = profile;
  const pendingLink = useLink(['incoming', 'outgoing'].includes(linkStatus) ? linkId : null);
  const linkProps = linkId !== null && { linkId, companyName: profile.name };
  const isLinkActionPrimary = linkStatus === 'none' || (linkStatus === 'incoming' && isAdmin);

  return (
    <>
      {pendingLink && <LinkRequestNotes link={pendingLink} />}
      {canRequestAt && (
        <Notice
          tone="neutral"
          icon={Clock}
          message={`Your request was declined. You can send another on ${formatDate(canRequestAt)}.`}
        />
      )}
      {linkStatus === 'incoming' && !isAdmin && <AdminAnswerHint />}
      <Row gap="sm" wraps>
        {linkStatus === 'none' && <RequestLinkButton company={profile} style={style} />}
        {linkProps && linkStatus === 'incoming' && isAdmin && (
          <>
            <LinkActionButton {...linkProps} action="accept" style={style} />
            <LinkActionButton {...linkProps} action="decline" style={style} />
          </>
        )}
        <Button
          label="Message"
          icon={MessageSquare}
          variant={isLinkActionPrimary ? 'secondary' : 'primary'}
          href={getThreadHref(ownCompany.id, profile.id)}
          style={style}
        />
        {linkProps && linkStatus === 'outgoing' && (
          <LinkActionButton {...linkProps} action="cancel" style={style} />
        )}
        {linkProps && linkStatus === 'linked' && isAdmin && (
          <LinkActionButton {...linkProps} action="unlink" style={style} />
        )}
      </Row>
    </>
  );
}

/** The explanation and buttons for the link state, as children of a column. */
export function ProfileActions({ profile }: ProfileProps): ReactNode {
  if (profile.linkStatus === 'own') return <OwnCompanyActions />;
  if (!profile.isReachable) return <UnreachableNotice profile={profile} />;
  return <LinkActions profile={profile} />;
}
