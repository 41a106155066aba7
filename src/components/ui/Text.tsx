import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { TEXT_VARIANTS, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  color?: ColorName;
  isCentered?: boolean;
  /** Makes the text a heading for screen readers. The screen's title is level 1. */
  headingLevel?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  color = 'primaryText',
  isCentered,
  headingLevel,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const headingProps = headingLevel && ({ role: 'heading', 'aria-level': headingLevel } as const);
  return (
    <NativeText
      {...headingProps}
      {...props}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color], minWidth: 0 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
