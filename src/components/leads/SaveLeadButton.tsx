import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useCreateLead, useSavedLeadId } from '@/hooks/useSavedCompanies';
import { showSnackbar } from '@/store/snackbar';

interface SaveLeadButtonProps extends Pick<ButtonProps, 'variant' | 'style'> {
  company: { id: string; name: string };
  isIconOnly?: boolean;
}

/** Saves `company` as a lead in one tap, and from then on opens that lead. */
export function SaveLeadButton({
  company,
  isIconOnly,
  variant = 'secondary',
  style,
}: SaveLeadButtonProps): ReactNode {
  const leadId = useSavedLeadId(company.id);
  const createLead = useCreateLead();

  function saveLead(): void {
    createLead.run({ id: randomUUID(), companyId: company.id }, (lead) =>
      showSnackbar(`${company.name} saved as a lead.`, {
        label: 'Open',
        onPress: () => router.push(`/leads/${lead.id}`),
      }),
    );
  }

  const props = leadId
    ? { label: 'Open lead', icon: BookmarkCheck, href: `/leads/${leadId}` }
    : { label: 'Save as lead', icon: Bookmark, onPress: saveLead, isLoading: createLead.isPending };
  if (!isIconOnly) return <Button {...props} variant={variant} style={style} />;
  return (
    <IconButton
      {...props}
      aria-label={`${props.label}: ${company.name}`}
      variant={variant === 'ghost' ? 'plain' : 'secondary'}
      color={leadId ? 'accentText' : undefined}
      style={style}
    />
  );
}
