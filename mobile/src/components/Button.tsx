import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { RADIUS, TARGET } from '../theme/tokens';
import { themedStyles, useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

const LABEL_COLORS = { primary: 'onAccent', outlined: 'text', danger: 'danger', plain: 'accent' } as const;

interface Props extends TapProps {
  label: string;
  icon?: IconName;
  kind?: keyof typeof LABEL_COLORS;
  /** The tall button that closes a form. */
  large?: boolean;
  busy?: boolean;
}

export function Button({ label, icon, kind = 'outlined', large, busy, style, ...rest }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[kind];
  return (
    <Tap
      aria-label={label}
      aria-busy={busy}
      {...rest}
      disabled={rest.disabled || busy}
      style={[styles.button, styles[kind], large && styles.large, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <Text variant={large ? 'row' : 'label'} color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 13,
    paddingVertical: 8,
    borderRadius: RADIUS.large,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  large: { minHeight: 52 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accentFill },
  outlined: { backgroundColor: colors.card, borderColor: colors.hairline },
  danger: { backgroundColor: colors.dangerTint },
  plain: { paddingHorizontal: 8 },
}));
