import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { Share, View } from 'react-native';
import { CompanyLogo } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { INDUSTRY_LABELS } from '@/constants/labels';
import { NAVIGATION } from '@/constants/navigation';
import { RADII, SPACING } from '@/constants/theme';
import { useMember } from '@/hooks/useAccount';
import { useSupportLinks } from '@/hooks/useSupportLinks';
import { createStyles } from '@/hooks/useTheme';
import { getCardUrl } from '@/lib/cardUrl';
import { joinDetails } from '@/lib/text';
import { copyText } from '@/platform/clipboard';
import { getPlatform } from '@/platform/services';
import { showSnackbar } from '@/store/snackbar';
import { QrCode } from './QrCode';

const LOGO_SIZE = 64;
const LOGO_BORDER_WIDTH = 4;

function shareUrl(url: string): void {
  Share.share({ message: url }).catch(() => showSnackbar('Couldn’t share the link.'));
}

function copyUrl(url: string): void {
  copyText(url).then(
    () => showSnackbar('Link copied.'),
    () => showSnackbar('Couldn’t copy the link. Select it and copy it yourself.'),
  );
}

function CompanyCard({ url }: { url: string }): ReactNode {
  const styles = useStyles();
  const { company } = useMember();
  return (
    <Column gap="lg" align="center" style={styles.card}>
      <View style={styles.logo}>
        <CompanyLogo company={company} size={LOGO_SIZE} />
      </View>
      <Column style={styles.names}>
        <Text variant="title" color="onAccent" headingLevel={2} numberOfLines={3} isCentered>
          {company.name}
        </Text>
        <Text variant="small" color="onAccent" numberOfLines={2} isCentered>
          {joinDetails(INDUSTRY_LABELS[company.industry], company.city)}
        </Text>
      </Column>
      <QrCode text={url} label={`QR code for ${url}`} />
      <Text variant="label" color="onAccent" isCentered>
        Scan to find us on Firmkin
      </Text>
    </Column>
  );
}

function CardActions({ url }: { url: string }): ReactNode {
  const { scan } = NAVIGATION;
  if (getPlatform().kind === 'web') {
    return (
      <Column gap="md">
        <Button label="Copy link" icon={Copy} variant="secondary" onPress={() => copyUrl(url)} />
        <Text selectable variant="small" color="mutedText" isCentered>
          {url}
        </Text>
      </Column>
    );
  }
  return (
    <Column gap="sm">
      <Button label={scan.label} icon={scan.icon} variant="secondary" href={scan.href} />
      <Button label="Share link" icon={Share2} variant="ghost" onPress={() => shareUrl(url)} />
    </Column>
  );
}

export function QrCardScreen(): ReactNode {
  const styles = useStyles();
  const { company } = useMember();
  const skeleton = (
    <Skeleton>
      <SkeletonBlock aspectRatio={0.72} borderRadius={RADII.sheet} />
    </Skeleton>
  );
  return (
    <Screen title={NAVIGATION.qrCard.label} backHref={NAVIGATION.menu.href} isInSidebar>
      <ScreenScroll>
        <Column gap="xl" style={styles.column}>
          <QueryView query={useSupportLinks()} skeleton={skeleton}>
            {({ webUrl }) => (
              <>
                <CompanyCard url={getCardUrl(webUrl, company.id)} />
                <CardActions url={getCardUrl(webUrl, company.id)} />
              </>
            )}
          </QueryView>
        </Column>
      </ScreenScroll>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  column: { width: '100%', maxWidth: 340, alignSelf: 'center' },
  card: {
    marginTop: LOGO_SIZE / 2 + SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.lg,
    borderRadius: RADII.sheet,
    backgroundColor: colors.accentFill,
  },
  names: { alignSelf: 'stretch' },
  logo: {
    marginTop: -LOGO_SIZE / 2 - LOGO_BORDER_WIDTH,
    padding: LOGO_BORDER_WIDTH,
    borderRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
}));
