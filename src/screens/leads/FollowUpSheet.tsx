import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { startOfToday } from 'date-fns/startOfToday';
import type { ReactNode } from 'react';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { ChipButton } from '@/components/ui/Chip';
import { DateField } from '@/components/ui/DateField';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { useUpdateLead } from '@/hooks/useLeads';
import { createFollowUp } from '@/lib/followUps';

const PRESETS = [
  { label: 'Tomorrow', dayCount: 1 },
  { label: 'In a week', dayCount: 7 },
  { label: 'In 4 weeks', dayCount: 28 },
];

export function FollowUpSheet({
  lead,
  onClose,
}: {
  lead: Schemas['Lead'];
  onClose(): void;
}): ReactNode {
  const updateLead = useUpdateLead();
  const today = startOfToday();

  function setFollowUp(date: Date | null): void {
    updateLead.run({ leadId: lead.id, followUp: date && createFollowUp(date) }, onClose);
  }

  return (
    <Sheet title="Follow-up" isOpen onClose={onClose}>
      <Row wraps style={{ columnGap: 6 }}>
        {PRESETS.map(({ label, dayCount }) => (
          <ChipButton
            key={label}
            label={label}
            onPress={() => setFollowUp(addDays(today, dayCount))}
          />
        ))}
      </Row>
      <DateField
        label="Follow-up date"
        isLabelHidden
        hint={`${lead.owner?.displayName ?? 'Each admin'} gets a reminder at 09:00 that day.`}
        value={lead.followUpOn ? parseISO(lead.followUpOn) : undefined}
        minDate={today}
        onChange={setFollowUp}
      />
      {lead.followUpOn !== null && (
        <Button
          label="Clear follow-up"
          variant="secondary"
          disabled={updateLead.isPending}
          onPress={() => setFollowUp(null)}
        />
      )}
    </Sheet>
  );
}
