import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

interface Props extends InputProps {
  label: string;
  hint?: string;
  error?: string;
}

export function Field({ label, hint, error, style, ...input }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Input
        aria-label={label}
        aria-invalid={Boolean(error)}

        {...input}
        style={[styles.input, input.multiline && styles.tall, Boolean(error) && styles.invalid, style]}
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
