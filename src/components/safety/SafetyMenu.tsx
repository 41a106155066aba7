import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { ActionMenu, type ActionMenuItem } from '@/components/ui/ActionMenu';
import { ConfirmPrompt } from '@/components/ui/ConfirmPrompt';
import { IconButton } from '@/components/ui/IconButton';
import { useMember, type CurrentMember } from '@/hooks/useAccount';
import {
  useCompanyBlockAction,
  useUserBlockAction,
  type BlockableCompany,
  type BlockableUser,
} from '@/hooks/useBlocks';
import { ReportForm, type ReportFormValues, type ReportSubject } from './ReportForm';

interface SafetyOptions {
  /** What Report reports. */
  subject: ReportSubject;
  /** The company behind the subject, which an admin of another company can block. */
  company?: BlockableCompany | null;
  /** The person behind the subject, whom anyone else can block. */
  user?: BlockableUser | null;
  /** Shown above Report and Block. */
  items?: ActionMenuItem[];
}

const SUBJECT_LABELS: Record<ReportSubject['type'], string> = {
  company: 'company',
  user: 'person',
  article: 'article',
  comment: 'comment',
  message: 'message',
};

function isOwnSubject({ subject, company, user }: SafetyOptions, member: CurrentMember): boolean {
  if (subject.type === 'company') return subject.id === member.company.id;
  if (subject.type === 'article') return company?.id === member.company.id;
  return user?.id === member.user.id;
}

function SafetySheet({ onClose, ...options }: SafetyOptions & { onClose(): void }): ReactNode {
  const { subject, company, user } = options;
  const member = useMember();
  const blockCompany = useCompanyBlockAction('block');
  const blockUser = useUserBlockAction('block');
  const reportForm = useForm<ReportFormValues>({ defaultValues: { details: '' } });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const items = [...(options.items ?? [])];

  function requestClose(): void {
    if (isConfirmingDiscard) setIsConfirmingDiscard(false);
    else if (reportForm.getValues('details').trim() !== '') setIsConfirmingDiscard(true);
    else onClose();
  }

  if (!isOwnSubject(options, member)) {
    items.push({
      label: `Report ${SUBJECT_LABELS[subject.type]}`,
      icon: Flag,
      content: isConfirmingDiscard ? (
        <ConfirmPrompt
          message="Discard this report? What you wrote hasn’t been sent."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={onClose}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      ) : (
        <ReportForm form={reportForm} subject={subject} onSent={onClose} />
      ),
    });
  }
  if (user && user.id !== member.user.id) {
    items.push({
      label: `Block ${user.displayName}`,
      icon: UserX,
      isDestructive: true,
      confirmation: {
        title: `Block ${user.displayName}?`,
        message:
          'You won’t see their comments or messages, and neither of you will see the other in Nearby People. They won’t be told.',
        confirmLabel: 'Block person',
      },
      onPress: () => blockUser.run(user),
    });
  }
  if (company && company.id !== member.company.id && member.isAdmin) {
    items.push({
      label: `Block ${company.name}`,
      icon: Ban,
      isDestructive: true,
      confirmation: {
        title: `Block ${company.name}?`,
        message:
          'This ends any link or request. Your two companies won’t be able to find or contact each other. Past messages stay readable.',
        confirmLabel: 'Block company',
      },
      onPress: () => blockCompany.run(company),
    });
  }

  return <ActionMenu title="Options" items={items} onClose={requestClose} />;
}

/** An overflow button with Report and Block. It renders nothing when it would have no item. */
export function SafetyMenu({
  label,
  ...options
}: SafetyOptions & { /** Read by screen readers. */ label?: string }): ReactNode {
  const member = useMember();
  // The id, not a flag, because a list reuses this component for other subjects.
  const [openSubjectId, setOpenSubjectId] = useState<string | null>(null);
  const { subject, items = [] } = options;
  if (items.length === 0 && isOwnSubject(options, member)) return null;

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={label ?? `Options for this ${SUBJECT_LABELS[subject.type]}`}
        color="mutedText"
        onPress={() => setOpenSubjectId(subject.id)}
      />
      {openSubjectId === subject.id && (
        <SafetySheet {...options} onClose={() => setOpenSubjectId(null)} />
      )}
    </>
  );
}
