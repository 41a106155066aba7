import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getImageUrl } from '@/api/imageUrl';
import { createStyles } from '@/hooks/useTheme';
import { getIdentityColor } from '@/lib/identityColor';
import { getInitials } from '@/lib/text';
import { Text } from './Text';

const COMPANY_RADIUS_RATIO = 0.26;

interface InitialsProps {
  id: string;
  name: string;
  size: number;
  borderRadius: number;
}

function Initials({ id, name, size, borderRadius }: InitialsProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[
        styles.initials,
        { width: size, height: size, borderRadius, backgroundColor: getIdentityColor(id) },
      ]}
    >
      <Text
        variant="heading"
        color="onAccent"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

interface CompanyLogoProps {
  company: { id: string; name: string; logoUrl: string | null };
  size?: number;
}

/** A rounded square. A logo is never cropped, and sits on white so that dark ones stay legible. */
export function CompanyLogo({ company, size = 48 }: CompanyLogoProps): ReactNode {
  const styles = useStyles();
  const borderRadius = size * COMPANY_RADIUS_RATIO;
  if (!company.logoUrl)
    return <Initials id={company.id} name={company.name} size={size} borderRadius={borderRadius} />;
  return (
    <View aria-hidden style={[styles.logo, { width: size, height: size, borderRadius }]}>
      <Image
        source={getImageUrl(company.logoUrl, size)}
        recyclingKey={company.id}
        contentFit="contain"
        accessibilityLabel=""
        style={styles.image}
      />
    </View>
  );
}

/** A circle. `user` is null for a deleted user. */
export function UserAvatar({
  user,
  size = 40,
}: {
  user: { id: string; displayName: string } | null;
  size?: number;
}): ReactNode {
  return (
    <Initials
      id={user?.id ?? '9'}
      name={user?.displayName ?? '?'}
      size={size}
      borderRadius={size / 2}
    />
  );
}

const useStyles = createStyles((colors) => ({
  initials: { alignItems: 'center', justifyContent: 'center' },
  logo: { overflow: 'hidden', backgroundColor: colors.logoBackground },
  image: { width: '100%', height: '100%' },
}));
