import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { findCachedLead } from '@/api/cachedItems';
import { isRefusal } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { PagedList } from '@/components/ui/PagedList';
import { QueryView } from '@/components/ui/QueryView';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useMember } from '@/hooks/useAccount';
import { useDeleteLeadNote, useLead, useLeadTimeline } from '@/hooks/useLeads';
import { AddNoteButton } from './AddNoteButton';
import { DeleteLeadButton } from './DeleteLeadButton';
import { LeadSummary } from './LeadSummary';
import { TimelineEntry } from './TimelineEntry';

function LeadContent({ lead }: { lead: Schemas['Lead'] }): ReactNode {
  const { user, isAdmin } = useMember();
  const timeline = useLeadTimeline(lead.id);
  const deleteNote = useDeleteLeadNote(lead.id);
  const [noteIdToDelete, setNoteIdToDelete] = useState<string>();
  const closeConfirmation = (): void => setNoteIdToDelete(undefined);

  function canDelete({ type, actor }: Schemas['LeadTimelineEntry']): boolean {
    return type === 'note' && (isAdmin || actor?.id === user.id);
  }

  return (
    <>
      <PagedList
        list={timeline}
        keyExtractor={(entry) => entry.id}
        renderItem={(entry, index) => (
          <TimelineEntry
            entry={entry}
            isLast={index === timeline.items.length - 1}
            onDelete={canDelete(entry) ? () => setNoteIdToDelete(entry.id) : undefined}
          />
        )}
        ItemSeparatorComponent={null}
        header={
          <>
            <LeadSummary lead={lead} />
            <Row gap="sm" justify="space-between" wraps style={{ marginVertical: SPACING.xs }}>
              <Text variant="heading" headingLevel={2}>
                Timeline
              </Text>
              <AddNoteButton leadId={lead.id} />
            </Row>
          </>
        }
        emptyState={<Text color="mutedText">Notes, links and meetings will appear here.</Text>}
      />
      {noteIdToDelete !== undefined && (
        <ConfirmSheet
          title="Delete this note?"
          message="It’s deleted for everyone at your company."
          confirmLabel="Delete note"
          isOpen
          isLoading={deleteNote.isPending}
          onConfirm={() => deleteNote.run(noteIdToDelete, closeConfirmation)}
          onClose={closeConfirmation}
        />
      )}
    </>
  );
}

export function LeadScreen(): ReactNode {
  const { leadId } = useLocalSearchParams<{ leadId: string }>();
  const query = useLead(leadId);
  const lead = isRefusal(query.error) ? undefined : (query.data ?? findCachedLead(leadId));
  return (
    <Screen
      title={lead?.companyName ?? 'Lead'}
      backHref="/leads"
      actions={lead && <DeleteLeadButton lead={lead} />}
    >
      {lead ? (
        <LeadContent key={lead.id} lead={lead} />
      ) : (
        <ScreenScroll>
          <QueryView query={query}>{() => null}</QueryView>
        </ScreenScroll>
      )}
    </Screen>
  );
}
