import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useTranslation } from '../../i18n/useTranslation';
import { RADIUS } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Tap } from '../Tap';
import { Text } from '../Text';

interface Props {
  label: string;
  icon: IconName;
  value: string | null;
  placeholder?: string;
  error?: string;
  onPress: () => void;
  onClear?: () => void;
}

/** A field whose value is picked rather than typed. */
export function ChoiceField({ label, icon, value, placeholder, error, onPress, onClear }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const shown = value ?? placeholder ?? t('planner.form.notSet');
  const press = (): void => {
    Keyboard.dismiss();
    onPress();
  };
  return (
    <View style={styles.field}>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <View style={[styles.box, error !== undefined && styles.invalid]}>
        <Tap aria-label={`${label}: ${shown}`} depth={0.015} onPress={press} style={styles.choice}>
          <Icon name={icon} color="accent" />
          <Text variant="prose" color={value ? 'text' : 'secondary'} style={styles.value}>
            {shown}
          </Text>
        </Tap>
        {value !== null && onClear && (
          <IconButton
            icon="close"
            color="secondary"
            label={t('planner.form.clear', { label })}
            onPress={onClear}
          />
        )}
      </View>
      {error !== undefined && (
        <Text role="alert" variant="small" color="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger },
  choice: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
  },
  value: { flex: 1 },
}));
