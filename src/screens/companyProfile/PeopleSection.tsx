import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import type { CompanyProfile } from '@/hooks/useCompanyProfile';
import { formatNumber } from '@/lib/text';
import { MemberRow } from './MemberRow';

const COLLAPSED_MEMBER_COUNT = 5;
/** A larger team opens on a screen of its own, which has a search field. */
const MAX_INLINE_MEMBER_COUNT = 15;

export function PeopleSection({ profile }: { profile: CompanyProfile }): ReactNode {
  const { id, members, memberCount } = profile;
  const [isExpanded, setIsExpanded] = useState(false);
  if (members.length === 0) return null;
  const shownMembers = isExpanded ? members : members.slice(0, COLLAPSED_MEMBER_COUNT);
  const showAllProps =
    memberCount > MAX_INLINE_MEMBER_COUNT
      ? { href: `/companies/${id}/people` }
      : { onPress: () => setIsExpanded(true) };

  return (
    <RowGroup title="People">
      {shownMembers.map((member) => (
        <MemberRow key={member.id} member={member} companyId={id} />
      ))}
      {memberCount > shownMembers.length && (
        <Button
          label={`Show all ${formatNumber(memberCount)} people`}
          variant="ghost"
          style={{ outlineOffset: -2 }}
          {...showAllProps}
        />
      )}
    </RowGroup>
  );
}
