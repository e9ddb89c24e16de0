import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { InViewFirst } from '../loading/InViewFirst';
import { GUTTER, RADIUS, TARGET } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';
import type { Language } from '@periyol/shared/rules/languages';

const CHIPS_IN_VIEW = 4;

interface Props extends TapProps {
  label: string;
  chosen: boolean;
  icon?: IconName;
  language?: Language;
  /** One of a group by default. */
  role?: 'radio' | 'checkbox';
  /** Solid orange when chosen, as a day is. */
  solid?: boolean;
}

export function Chip({
  label,
  chosen,
  icon,
  language,
  role = 'radio',
  solid,
  style,
  ...rest
}: Props): ReactNode {
  const styles = useStyles();
  const chosenColor = solid ? 'onAccent' : 'accent';
  const color = chosen ? chosenColor : 'text';
  return (
    <Tap
      role={role}
      aria-checked={chosen}
      aria-label={label}
      depth={0.04}
      {...rest}
      style={[styles.chip, chosen && (solid ? styles.solid : styles.tinted), style]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="label" color={color} language={language} style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

interface GroupProps {
  label: string;
  role?: 'radiogroup' | 'group';
  /** One scrolling line that runs to the screen's edges, instead of wrapping. */
  scroll?: boolean;
  children: ReactNode;
}

export function ChipGroup({ label, role = 'radiogroup', scroll, children }: GroupProps): ReactNode {
  const styles = useStyles();
  const group = (
    <View role={role} aria-label={label} style={[styles.group, scroll ? styles.line : styles.wrapping]}>
      {scroll ? <InViewFirst count={CHIPS_IN_VIEW}>{children}</InViewFirst> : children}
    </View>
  );
  if (!scroll) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {group}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.large,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  // The thicker edge marks the choice for eyes that do not see its colour.
  tinted: {
    backgroundColor: colors.accentTint,
    borderColor: colors.accentEdge,
    borderWidth: 2,
    paddingHorizontal: 13,
  },
  solid: { backgroundColor: colors.accentFill, borderColor: colors.accentFill },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', gap: 8 },
  wrapping: { flexWrap: 'wrap' },
  line: { paddingHorizontal: GUTTER },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
}));
