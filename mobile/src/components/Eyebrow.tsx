import type { ReactNode } from 'react';
import { useLanguage } from '../i18n/useLanguage';
import type { ColorName } from '../theme/palettes';
import { Text } from './Text';

/** The small capitals above a title. */
export function Eyebrow({ color = 'accent', children }: { color?: ColorName; children: string }): ReactNode {
  const language = useLanguage();
  // Spacing would break the joins of Arabic letters, and textTransform would follow the phone's language.
  return (
    <Text variant="caption" color={color} style={language !== 'ar' && { letterSpacing: 1 }}>
      {children.toLocaleUpperCase(language)}
    </Text>
  );
}
