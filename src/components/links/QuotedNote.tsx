import type { ReactNode } from 'react';
import type { Schemas } from '@/api/types';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';
import { joinDetails } from '@/lib/text';

/** What a member wrote with a request. Renders nothing for an empty note. */
export function QuotedNote({
  note,
  author,
}: {
  note: string;
  author: Schemas['UserSummary'] | null;
}): ReactNode {
  const styles = useStyles();
  if (note === '') return null;
  return (
    <Column gap="xs" style={styles.note}>
      <Text variant="small" color="secondaryText">
        {note}
      </Text>
      {author && (
        <Text variant="caption" color="mutedText" numberOfLines={2}>
          {joinDetails(author.displayName, author.title)}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  note: { paddingLeft: SPACING.md, borderLeftWidth: 2, borderColor: colors.inputBorder },
}));
