import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { FIELD_LIMITS } from '@/api/generated/constants';
import { NoteSheet } from '@/components/links/NoteSheet';
import { Button } from '@/components/ui/Button';
import { useCreateLeadNote } from '@/hooks/useLeads';
import { useNoteDraftStore } from '@/store/noteDrafts';

export function AddNoteButton({ leadId }: { leadId: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const draftKey = `leadNote:${leadId}`;
  const draftId = useNoteDraftStore(({ draftsByKey }) => draftsByKey[draftKey]?.id);
  const createNote = useCreateLeadNote(leadId);

  return (
    <>
      <Button
        label={draftId ? 'Finish note' : 'Add note'}
        icon={Pencil}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <NoteSheet
          title="Add note"
          draftKey={draftKey}
          field={{
            name: 'body',
            label: 'Note',
            placeholder: 'What did they say, and what happens next?',
            hint: 'Only your company sees it.',
            limits: FIELD_LIMITS.CreateLeadNoteRequest.body,
            autoFocus: true,
          }}
          submitLabel="Save note"
          onSubmit={(body) => createNote.runAsync({ id: draftId, body })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
