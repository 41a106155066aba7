import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { getImageUrl } from '@/api/imageUrl';
import { COVER_ASPECT_RATIO, useColumnWidth } from '@/components/articles/ArticleCover';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';
import { RADII } from '@/constants/theme';
import { isUploadedImagePath } from '@/lib/articleUrls';

const MAX_HEIGHT = 640;

/** Loads only images on this server: a remote one would tell its host who reads the article. */
export function MarkdownImage({
  url,
  description,
}: {
  url: string;
  description: string;
}): ReactNode {
  const columnWidth = useColumnWidth();
  const [aspectRatio, setAspectRatio] = useState(COVER_ASPECT_RATIO);

  if (!isUploadedImagePath(url)) {
    return (
      <Row>
        <Chip icon={ImageOff} size="regular" label={description || 'External image'} />
      </Row>
    );
  }
  return (
    <Image
      source={getImageUrl(url, columnWidth)}
      accessible={description !== ''}
      accessibilityLabel={description}
      contentFit="contain"
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={{ width: '100%', maxHeight: MAX_HEIGHT, aspectRatio, borderRadius: RADII.control }}
    />
  );
}
