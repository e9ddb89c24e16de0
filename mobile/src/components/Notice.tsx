import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/palettes';
import { RADIUS, TARGET } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

export interface Action {
  label: string;
  onPress: () => void;
}

interface Props {
  title: string;
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

/** A tinted strip with at most one action. */
export function Notice({
  title,
  detail,
  tone = 'warning',
  icon = 'information-outline',
  action,
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.strip, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <View style={styles.message}>
        <Icon name={icon} color={tone} />
        <View style={styles.words}>
          <Text variant="label" color={tone}>
            {title}
          </Text>
          {detail !== undefined && (
            <Text variant="small" color={tone}>
              {detail}
            </Text>
          )}
        </View>
      </View>
      {action && (
        <Tap onPress={action.onPress} style={styles.action}>
          <Text variant="label" color={tone} style={styles.link}>
            {action.label}
          </Text>
        </Tap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 12,
    paddingHorizontal: 12,
    borderRadius: RADIUS.inset,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 200, flexDirection: 'row', gap: 8, paddingVertical: 12 },
  words: { flex: 1, gap: 2 },
  action: { minHeight: TARGET, minWidth: TARGET, maxWidth: '100%', justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
});
