import { writingDirection, type Language } from '@periyol/shared/rules/languages';
import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useLanguage } from '../i18n/useLanguage';
import { useTheme } from '../theme/useTheme';
import { useTextStyle } from './Text';

export interface InputProps extends TextInputProps {
  language?: Language;
  ref?: Ref<TextInput>;
}

/** A text input in the app's type and colours, with no box of its own. */
export function Input({ language, style, ...rest }: InputProps): ReactNode {
  const { colors, scheme } = useTheme();
  const type = useTextStyle({ variant: 'prose', language });
  // In a mirrored layout a phone swaps left and right for text, but not for an input.
  const textAlign = writingDirection(useLanguage()) === 'rtl' ? 'right' : 'left';
  return (
    <TextInput
      keyboardAppearance={scheme}
      placeholderTextColor={colors.secondary}
      maxFontSizeMultiplier={2}
      {...rest}
      style={[type, { textAlign }, style]}
    />
  );
}
