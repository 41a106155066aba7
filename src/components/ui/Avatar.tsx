import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getImageUrl } from '@/api/imageUrl';
import { createStyles } from '@/hooks/useTheme';
import { getIdentityColor } from '@/lib/identityColor';
import { getInitials } from '@/lib/text';
import { Text } from './Text';

const COMPANY_RADIUS_RATIO = 0.26;
/** Selects the gray one of the identity colors. */
const DELETED_USER_COLOR_ID = '9';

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

/**
 * A rounded square that shows initials until a logo has loaded. A logo is never cropped, and sits
 * on white so that dark ones stay legible.
 */
export function CompanyLogo({ company, size = 48 }: CompanyLogoProps): ReactNode {
  const styles = useStyles();
  const { id, name, logoUrl } = company;
  // Holds the address instead of a flag, because a list reuses this component for other companies.
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const borderRadius = size * COMPANY_RADIUS_RATIO;
  const isLoaded = loadedUrl === logoUrl;
  return (
    <View aria-hidden style={[styles.logo, { width: size, height: size, borderRadius }]}>
      {isLoaded ? (
        <View style={[styles.logoBackground, { borderRadius }]} />
      ) : (
        <Initials id={id} name={name} size={size} borderRadius={borderRadius} />
      )}
      {logoUrl !== null && (
        <Image
          source={getImageUrl(logoUrl, size)}
          recyclingKey={id}
          contentFit="contain"
          accessibilityLabel=""
          onLoad={() => setLoadedUrl(logoUrl)}
          style={[StyleSheet.absoluteFill, !isLoaded && styles.hidden]}
        />
      )}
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
      id={user?.id ?? DELETED_USER_COLOR_ID}
      name={user?.displayName ?? '?'}
      size={size}
      borderRadius={size / 2}
    />
  );
}

const useStyles = createStyles((colors) => ({
  initials: { alignItems: 'center', justifyContent: 'center' },
  logo: { overflow: 'hidden' },
  // The margin keeps white from showing through the antialiased corners of a full-size logo.
  logoBackground: { flex: 1, margin: 1, backgroundColor: colors.logoBackground },
  hidden: { opacity: 0 },
}));
