import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CompanyLogo } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/theme';
import type { ImageUpload } from '@/hooks/useImageUpload';
import { createStyles } from '@/hooks/useTheme';

const LOGO_SIZE = 76;

interface LogoFieldProps {
  company: { id: string; name: string; logoUrl: string | null };
  upload: ImageUpload;
  onRemove(): void;
}

export function LogoField({ company, upload, onRemove }: LogoFieldProps): ReactNode {
  const styles = useStyles();
  const hasLogo = company.logoUrl !== null;
  return (
    <Row gap="lg">
      {hasLogo || company.name !== '' ? (
        <CompanyLogo company={company} size={LOGO_SIZE} />
      ) : (
        <View style={styles.placeholder}>
          <Icon icon={ImagePlus} size={26} />
        </View>
      )}
      <Column gap="xs" isFlexible>
        <Row gap="xs" wraps>
          <Button
            label={hasLogo ? 'Change logo' : 'Add logo'}
            variant="secondary"
            isLoading={upload.isUploading}
            onPress={upload.pickImage}
          />
          {hasLogo && (
            <Button label="Remove" aria-label="Remove logo" variant="ghost" onPress={onRemove} />
          )}
        </Row>
        {upload.error ? (
          <Text variant="small" color="error" role="alert">
            {upload.error}
          </Text>
        ) : (
          <Text variant="small" color="mutedText">
            JPEG, PNG or WebP
          </Text>
        )}
      </Column>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  placeholder: {
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
}));
