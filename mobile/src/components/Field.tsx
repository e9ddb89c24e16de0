import type { Language } from '@periyol/shared/rules/languages';
import type { ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { RADIUS } from '../theme/tokens';
import { themedStyles, useTheme } from '../theme/useTheme';
import { Text, useTextStyle } from './Text';

interface Props extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  language?: Language;
  ref?: Ref<TextInput>;
}

export function Field({ label, hint, error, language, style, ...input }: Props): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const type = useTextStyle({ variant: 'prose', language });
  return (
    <View style={styles.field}>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.secondary}
        maxFontSizeMultiplier={2}
        {...input}
        style={[type, styles.input, input.multiline && styles.tall, Boolean(error) && styles.invalid, style]}
      />
      {error ? (
        <Text role="alert" variant="small" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" color="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: 6 },
  input: {
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.card,
  },
  tall: { minHeight: 120, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger },
}));
