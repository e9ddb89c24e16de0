import type { ReactNode } from 'react';
import type { ColorName } from '../theme/palettes';
import { RADIUS, SHADOW, TARGET } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';

interface Props extends TapProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  kind?: 'plain' | 'outlined' | 'floating' | 'primary';
}

export function IconButton({ icon, label, color, kind = 'plain', style, ...rest }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Tap
      aria-label={label}
      depth={0.12}
      {...rest}
      style={[styles.round, kind !== 'plain' && styles[kind], style]}
    >
      <Icon name={icon} size={kind === 'plain' ? 24 : 22} color={kind === 'primary' ? 'onAccent' : color} />
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  round: {
    width: TARGET,
    height: TARGET,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.hairline },
  floating: { backgroundColor: colors.raised, boxShadow: SHADOW.floating },
  primary: { backgroundColor: colors.accentFill },
}));
