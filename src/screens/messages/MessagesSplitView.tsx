import type { ReactNode } from 'react';
import { Column, Row } from '@/components/ui/Stack';
import { createStyles } from '@/hooks/useTheme';
import { ConversationList } from './ConversationList';

interface MessagesSplitViewProps {
  openConversationId?: string;
  /** The pane beside the list. */
  children: ReactNode;
}

export function MessagesSplitView({
  openConversationId,
  children,
}: MessagesSplitViewProps): ReactNode {
  const styles = useStyles();
  return (
    <Row align="stretch" isFlexible>
      <Column role="navigation" aria-label="Conversations" style={styles.list}>
        <ConversationList openConversationId={openConversationId} />
      </Column>
      <Column isFlexible justify="center">
        {children}
      </Column>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  list: {
    width: '34%',
    minWidth: 300,
    maxWidth: 400,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
}));
