import type { ReactNode } from 'react';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  /** Shown at the end of the label's line, such as a character count. */
  labelAccessory?: ReactNode;
  isLabelHidden?: boolean;
}

/** The label, hint and error around any input. */
export function Field({
  label,
  hint,
  error,
  labelAccessory,
  isLabelHidden,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column style={{ gap: 6 }}>
      {!isLabelHidden && (
        <Row gap="sm" justify="space-between">
          <Text variant="label" color="secondaryText" style={{ flexShrink: 1 }}>
            {label}
          </Text>
          {labelAccessory}
        </Row>
      )}
      {children}
      {error ? (
        <Text variant="small" color="error" role="alert">
          {error}
        </Text>
      ) : (
        Boolean(hint) && (
          <Text variant="small" color="mutedText">
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}
