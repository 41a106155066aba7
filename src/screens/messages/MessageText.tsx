import { Link } from 'expo-router';
import type { ReactNode } from 'react';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/theme';

/** An http or https address, without the punctuation that ends its sentence. */
const URL_PATTERN = /(https?:\/\/[^\s<>]*[^\s<>.,;:!?)'"])/;

/** Plain text in which web addresses are links. */
export function MessageText({ text, color }: { text: string; color: ColorName }): ReactNode {
  return (
    <Text selectable color={color}>
      {/* `split` puts each captured address at an odd index. */}
      {text.split(URL_PATTERN).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Link
            key={index}
            href={part}
            target="_blank"
            rel="noopener noreferrer"
            style={{ textDecorationLine: 'underline' }}
          >
            {part}
          </Link>
        ),
      )}
    </Text>
  );
}
