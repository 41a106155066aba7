import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/lib/text';

/** Place it in a `Row` that wraps. */
export function StatTile({
  icon,
  label,
  value,
}: {
  icon: LucideIcon;
  label: string;
  value: number;
}): ReactNode {
  return (
    <Card
      role="group"
      aria-label={`${label}: ${formatNumber(value)}`}
      gap="sm"
      style={{ flexGrow: 1, flexBasis: 136 }}
    >
      <Row gap="sm">
        <Icon icon={icon} size={16} color="accentText" />
        <Text variant="label" color="mutedText">
          {label}
        </Text>
      </Row>
      <Text variant="display">{formatNumber(value)}</Text>
    </Card>
  );
}
