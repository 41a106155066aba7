import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Wordmark } from '@/components/ui/Brand';
import { KeyboardScrollView } from '@/components/ui/keyboard';
import { PageTitle } from '@/components/ui/PageTitle';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SIZES, SPACING } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { createStyles } from '@/hooks/useTheme';
import { NetworkGraphic } from './NetworkGraphic';

/** On a shorter window the graphic would push the end of the form out of view. */
const MIN_GRAPHIC_WINDOW_HEIGHT = 700;

interface AuthScreenProps {
  title: string;
  subtitle?: string;
  /** Shows the graphic above the form on a narrow window. Longer forms leave it out. */
  hasGraphic?: boolean;
  children: ReactNode;
}

function IntroductionPanel(): ReactNode {
  const styles = useStyles();
  return (
    <Column isFlexible justify="center" align="center" style={styles.panel}>
      <Column gap="xxl" style={styles.panelContent}>
        <NetworkGraphic />
        <Column gap="md">
          <Text variant="display" style={styles.headline}>
            Connections that stay with your company
          </Text>
          <Text color="mutedText">
            Meet the companies that need what you offer, at a trade fair or from your desk. Links,
            conversations and leads remain when your staff changes.
          </Text>
        </Column>
      </Column>
    </Column>
  );
}

/** The frame of the screens that a user sees before they are signed in. */
export function AuthScreen({ title, subtitle, hasGraphic, children }: AuthScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { hasSidebar: isWide } = useLayout();
  const isTall = useWindowDimensions().height >= MIN_GRAPHIC_WINDOW_HEIGHT;

  return (
    <Row role="main" align="stretch" isFlexible style={[styles.screen, { paddingTop: insets.top }]}>
      <PageTitle title={title} />
      {isWide && <IntroductionPanel />}
      <Column isFlexible>
        <KeyboardScrollView
          contentContainerStyle={[
            styles.scrollContent,
            { paddingBottom: insets.bottom + SPACING.xl },
          ]}
        >
          <View style={styles.form}>
            {hasGraphic && isTall && !isWide && <NetworkGraphic />}
            <Wordmark size={40} />
            <Column gap="xs">
              <Text variant="title" headingLevel={1}>
                {title}
              </Text>
              {subtitle !== undefined && <Text color="mutedText">{subtitle}</Text>}
            </Column>
            {children}
          </View>
        </KeyboardScrollView>
      </Column>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { backgroundColor: colors.background },
  panel: {
    padding: 56,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  panelContent: { width: '100%', maxWidth: 520 },
  headline: { fontSize: 42, lineHeight: 46, letterSpacing: -1 },
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
  },
  form: { width: '100%', maxWidth: SIZES.formColumn - 40, gap: SPACING.xl },
}));
