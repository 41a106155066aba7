import EyeOff from 'lucide-react-native/icons/eye-off';
import Ruler from 'lucide-react-native/icons/ruler';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { PermissionGate } from '@/components/permissions/PermissionGate';
import { CompanyLogo } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useMember } from '@/hooks/useAccount';
import { RangeRings } from './RangeRings';

const GRAPHIC_HEIGHT = 228;

const PRIVACY_FACTS = [
  { icon: EyeOff, text: 'You stay hidden until you choose to be visible.' },
  { icon: Ruler, text: 'Others see a distance, never your position.' },
  { icon: Timer, text: 'Location is used only while the app is open.' },
];

export function LocationGate({ children }: { children: ReactNode }): ReactNode {
  const { company } = useMember();
  return (
    <PermissionGate
      feature="location"
      title="See who’s around you"
      refusedTitle="Location access is off"
      message="Firmkin needs your location to list the customers and partners near you."
      graphic={
        <Card justify="center" style={{ height: GRAPHIC_HEIGHT }}>
          <RangeRings radiusKm={25} isPulsing>
            <CompanyLogo company={company} />
          </RangeRings>
        </Card>
      }
      footer={
        <Column gap="md">
          {PRIVACY_FACTS.map(({ icon, text }) => (
            <Row key={text} gap="md">
              <Icon icon={icon} size={18} color="accentText" />
              <Column isFlexible>
                <Text variant="small" color="secondaryText">
                  {text}
                </Text>
              </Column>
            </Row>
          ))}
        </Column>
      }
    >
      {children}
    </PermissionGate>
  );
}
