import type { ReactNode } from 'react';
import type { CompanySummary } from '@/api/types';
import { CompanyLogo } from '@/components/ui/Avatar';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { INDUSTRY_LABELS } from '@/constants/labels';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useConversation } from '@/hooks/useConversations';
import { useLayout } from '@/hooks/useLayout';
import { createStyles } from '@/hooks/useTheme';
import { joinDetails } from '@/lib/text';
import { MessagesSplitView } from './MessagesSplitView';
import { Thread } from './Thread';

function ThreadTitle({
  company,
  headingLevel,
}: {
  company: CompanySummary;
  headingLevel: 1 | 2;
}): ReactNode {
  const styles = useStyles();
  return (
    <Touchable href={`/companies/${company.id}`} style={styles.title}>
      <CompanyLogo company={company} size={36} />
      <Column isFlexible>
        <Text
          variant="strong"
          headingLevel={headingLevel}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {company.name}
        </Text>
        <Text variant="caption" color="mutedText" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {joinDetails(company.verifiedDomain, INDUSTRY_LABELS[company.industry], company.city)}
        </Text>
      </Column>
    </Touchable>
  );
}

interface ThreadScreenProps {
  conversationId: string;
  /** The member of the other company to whom the next message is addressed. */
  recipientUserId?: string;
}

export function ThreadScreen({ conversationId, recipientUserId }: ThreadScreenProps): ReactNode {
  const styles = useStyles();
  const { hasSidebar } = useLayout();
  const conversation = useConversation(conversationId);
  const { company } = conversation;
  const thread = (
    <Thread
      key={`${conversationId}:${recipientUserId}`}
      conversation={conversation}
      initialRecipientUserId={recipientUserId}
    />
  );

  if (hasSidebar) {
    return (
      <Screen title="Messages" width="full">
        <MessagesSplitView openConversationId={conversationId}>
          {company && (
            <Row style={styles.paneHeader}>
              <Column isFlexible>
                <ThreadTitle company={company} headingLevel={2} />
              </Column>
            </Row>
          )}
          {thread}
        </MessagesSplitView>
      </Screen>
    );
  }

  return (
    <Screen
      title={company?.name ?? 'Conversation'}
      titleContent={company && <ThreadTitle company={company} headingLevel={1} />}
      backHref="/messages"
    >
      {thread}
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  title: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    borderRadius: RADII.control,
  },
  paneHeader: {
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
