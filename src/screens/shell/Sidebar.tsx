import { usePathname } from 'expo-router';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { CompanyLogo } from '@/components/ui/Avatar';
import { Wordmark } from '@/components/ui/Brand';
import { CountBadge, getLabelWithCount } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { NAVIGATION, type NavigationEntry } from '@/constants/navigation';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useMember } from '@/hooks/useAccount';
import {
  getAvailabilityLabel,
  useBadgeCounts,
  useNavigationSections,
} from '@/hooks/useNavigationEntries';
import { createStyles } from '@/hooks/useTheme';
import { SkipButton } from './SkipButton';

const MAIN_ENTRIES: NavigationEntry[] = [
  NAVIGATION.home,
  NAVIGATION.search,
  NAVIGATION.network,
  NAVIGATION.messages,
  NAVIGATION.notifications,
  NAVIGATION.qrCard,
  NAVIGATION.discovery,
];

/** Reading an article is not part of Articles, which is the company's own list and editor. */
const ARTICLE_PATH_PATTERN = /^\/articles\/[\da-f-]{36}$/;

const SidebarLink = memo(function SidebarLink({
  entry,
  badgeCount,
}: {
  entry: NavigationEntry;
  badgeCount?: number;
}): ReactNode {
  const styles = useStyles();
  const pathname = usePathname();
  const isCurrent =
    `${pathname}/`.startsWith(`${entry.href}/`) && !ARTICLE_PATH_PATTERN.test(pathname);
  const availabilityLabel = getAvailabilityLabel(entry);
  return (
    <Touchable
      href={entry.href}
      aria-current={isCurrent ? 'page' : undefined}
      aria-label={availabilityLabel ? undefined : getLabelWithCount(entry.label, badgeCount)}
      style={[styles.link, isCurrent && styles.currentLink]}
      activeStyle={!isCurrent && styles.activeLink}
    >
      <Icon icon={entry.icon} size={19} color={isCurrent ? 'accentText' : 'mutedText'} />
      <Text
        variant={isCurrent ? 'label' : 'small'}
        color={isCurrent ? 'accentText' : 'secondaryText'}
        style={styles.label}
      >
        {entry.label}
      </Text>
      <CountBadge count={badgeCount} />
      {availabilityLabel !== undefined && (
        <Text variant="caption" color="mutedText" style={styles.availability}>
          {availabilityLabel}
        </Text>
      )}
    </Touchable>
  );
});

function SidebarLinks(): ReactNode {
  const styles = useStyles();
  const sections = useNavigationSections();
  const badgeCounts = useBadgeCounts();
  return (
    <>
      {MAIN_ENTRIES.map((entry) => (
        <SidebarLink
          key={entry.label}
          entry={entry}
          badgeCount={entry.badge && badgeCounts[entry.badge]}
        />
      ))}
      {sections.map(({ title, entries }) => (
        <View key={title}>
          <Text variant="overline" color="mutedText" style={styles.sectionTitle}>
            {title}
          </Text>
          {entries.map((entry) => (
            <SidebarLink key={entry.label} entry={entry} />
          ))}
        </View>
      ))}
    </>
  );
}

export function Sidebar(): ReactNode {
  const styles = useStyles();
  const { user, company } = useMember();
  // False in the first render, so that the requested screen paints before the links mount.
  const areLinksVisible = useDeferredValue(true, false);
  const { settings } = NAVIGATION;

  return (
    <View role="navigation" aria-label="Main" style={styles.sidebar}>
      <View style={styles.brand}>
        <Wordmark />
        <SkipButton />
      </View>
      <ScrollView contentContainerStyle={styles.links}>
        {areLinksVisible && <SidebarLinks />}
      </ScrollView>
      <Row style={styles.footer}>
        <Touchable
          href={`/companies/${company.id}`}
          aria-label="Your company profile"
          style={styles.profile}
          activeStyle={styles.activeLink}
        >
          <CompanyLogo company={company} size={36} />
          <Column isFlexible>
            <Text variant="label" numberOfLines={1}>
              {company.name}
            </Text>
            <Text variant="caption" color="mutedText" numberOfLines={1}>
              {user.displayName}
            </Text>
          </Column>
        </Touchable>
        <IconButton
          icon={settings.icon}
          label={settings.label}
          href={settings.href}
          color="mutedText"
        />
      </Row>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  sidebar: {
    width: SIZES.sidebar,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  brand: { height: 68, justifyContent: 'center', paddingHorizontal: 20 },
  links: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  sectionTitle: { paddingHorizontal: SPACING.md, paddingTop: 20, paddingBottom: 6 },
  link: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
  },
  currentLink: { backgroundColor: colors.accentTint },
  activeLink: { backgroundColor: colors.surfaceRaised },
  label: { flexGrow: 1, fontSize: 15 },
  availability: { fontSize: 11 },
  footer: { padding: SPACING.sm, borderTopWidth: 1, borderColor: colors.border },
  profile: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: SPACING.sm,
    borderRadius: RADII.control,
  },
}));
