import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADII, SPACING, TONE_COLORS, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Buttons below the message. */
  children?: ReactNode;
}

/** A tinted box that explains a state within a screen. */
export function Notice({
  message,
  title,
  tone = 'accent',
  icon = Info,
  children,
}: NoticeProps): ReactNode {
  const colors = useColors();
  const { text, fill } = TONE_COLORS[tone];
  return (
    <Row
      role={tone === 'error' ? 'alert' : 'status'}
      gap="md"
      align="flex-start"
      style={{ padding: SPACING.md, borderRadius: RADII.control, backgroundColor: colors[fill] }}
    >
      <View style={{ paddingTop: 1 }}>
        <Icon icon={icon} size={18} color={text} />
      </View>
      <Column gap="xs" isFlexible>
        {title !== undefined && <Text variant="label">{title}</Text>}
        <Text variant="small" color="secondaryText">
          {message}
        </Text>
        {Boolean(children) && (
          <Row gap="sm" wraps style={{ marginTop: SPACING.xs }}>
            {children}
          </Row>
        )}
      </Column>
    </Row>
  );
}
