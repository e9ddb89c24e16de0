import { writingDirection } from '@periyol/shared/rules/languages';
import type { ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { useLanguage } from '../i18n/useLanguage';

/** Lays its children out in the language's direction at once. I18nManager would need a restart. */
export function Mirrored({ style, ...rest }: ViewProps): ReactNode {
  const lang = useLanguage();
  const direction = writingDirection(lang);
  const props = Platform.OS === 'web' ? { style, lang, dir: direction } : { style: [style, { direction }] };
  return <View {...rest} {...props} />;
}
