import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';
import { Card, Divider } from './Card';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <Text variant="overline" color="mutedText" headingLevel={2} style={useStyles().inset}>
      {children}
    </Text>
  );
}

interface RowGroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A titled card of rows with dividers between them. */
export function RowGroup({ title, footer, children }: RowGroupProps): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Column gap="sm">
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <Card isPadded={false}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer !== undefined && (
        <Text variant="small" color="mutedText" style={styles.inset}>
          {footer}
        </Text>
      )}
    </Column>
  );
}

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  description?: string;
  icon?: LucideIcon;
  /** Replaces `icon`, such as with an avatar. */
  leading?: ReactNode;
  /** Muted text at the end of the row. */
  value?: string;
  trailing?: ReactNode;
  isDestructive?: boolean;
}

/** A row of a `RowGroup` or a sheet. It can be pressed when it has `href` or `onPress`. */
export function ListRow({
  label,
  description,
  icon,
  leading,
  value,
  trailing,
  isDestructive,
  ...props
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const isInteractive = Boolean(props.href ?? props.onPress);
  const iconColor = isInteractive ? 'accentText' : 'mutedText';
  const content = (
    <>
      {leading ?? (icon && <Icon icon={icon} color={isDestructive ? 'error' : iconColor} />)}
      <Column isFlexible>
        <Text color={isDestructive ? 'error' : 'primaryText'}>{label}</Text>
        {Boolean(description) && (
          <Text variant="small" color="mutedText">
            {description}
          </Text>
        )}
      </Column>
      {Boolean(value) && (
        <Text variant="small" color="mutedText" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {Boolean(props.href) && <Icon icon={ChevronRight} size={18} />}
    </>
  );
  if (!isInteractive) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      {...props}
      style={[styles.row, props.disabled && styles.disabled]}
      activeStyle={styles.active}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  inset: { paddingHorizontal: SPACING.xs },
  // The negative offset keeps the focus ring inside the card, which clips its content.
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    outlineOffset: -2,
  },
  value: { maxWidth: '45%', textAlign: 'right' },
  active: { backgroundColor: colors.surfaceRaised },
  disabled: { opacity: 0.5 },
}));
