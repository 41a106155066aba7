import type { LucideIcon } from 'lucide-react-native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import FileText from 'lucide-react-native/icons/file-text';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { ListRow, RowGroup } from '@/components/ui/RowGroup';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES, SPACING } from '@/constants/theme';
import { useSupportLinks } from '@/hooks/useSupportLinks';
import { showSnackbar } from '@/store/snackbar';

interface SupportLink {
  label: string;
  icon: LucideIcon;
  url: string;
  description?: string;
}

/** Returns the links that the operator has configured. */
function useConfiguredLinks(): SupportLink[] {
  const { termsUrl, privacyUrl, supportEmail } = useSupportLinks().data ?? {};
  const links: SupportLink[] = [];
  if (termsUrl) links.push({ label: 'Terms of service', icon: FileText, url: termsUrl });
  if (privacyUrl) links.push({ label: 'Privacy policy', icon: ShieldCheck, url: privacyUrl });
  if (supportEmail)
    links.push({
      label: 'Support',
      icon: LifeBuoy,
      url: `mailto:${supportEmail}`,
      description: supportEmail,
    });
  return links;
}

function openLink({ url, description }: SupportLink): void {
  Linking.openURL(url).catch(() => showSnackbar(`No app can open ${description ?? url}.`));
}

export function SupportLinkRows(): ReactNode {
  const links = useConfiguredLinks();
  if (links.length === 0) return null;
  return (
    <RowGroup title="About Firmkin">
      {links.map((link) => (
        <ListRow
          key={link.url}
          role="link"
          icon={link.icon}
          label={link.label}
          description={link.description}
          trailing={<Icon icon={ArrowUpRight} size={18} />}
          onPress={() => openLink(link)}
        />
      ))}
    </RowGroup>
  );
}

export function SupportLinkFooter({ note }: { note?: string }): ReactNode {
  const links = useConfiguredLinks();
  return (
    <Column>
      {note !== undefined && (
        <Text variant="caption" color="mutedText" isCentered>
          {note}
        </Text>
      )}
      <Row justify="center" wraps>
        {links.map((link) => (
          <Touchable
            key={link.url}
            role="link"
            onPress={() => openLink(link)}
            style={styles.footerLink}
          >
            <Text variant="captionStrong" color="accentText">
              {link.label}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  footerLink: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
});
