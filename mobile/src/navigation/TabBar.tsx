import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../components/Icon';
import { Tap } from '../components/Tap';
import { Text } from '../components/Text';
import { useTranslation } from '../i18n/useTranslation';
import { TARGET } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';
import type { TabParams } from './types';

const ICONS: Record<keyof TabParams, IconName> = {
  Explore: 'compass-outline',
  Plan: 'calendar-check-outline',
  Balloons: 'airballoon-outline',
  Map: 'map-outline',
  Tools: 'translate',
  Book: 'ticket-outline',
};

/** Tabs take the width that their labels need: six equal ones would cut words off in most languages. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const selected = index === state.index;
        const color = selected ? 'accent' : 'secondary';
        const open = (): void => {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(name);
        };
        return (
          <Tap
            key={name}
            role="tab"
            aria-selected={selected}
            aria-label={t(`common.tabs.${name}`)}
            depth={0.08}
            onPress={open}
            style={styles.tab}
          >
            <View style={[styles.icon, selected && styles.selected]}>
              <Icon name={ICONS[name]} size={24} color={color} />
            </View>
            <Text
              variant="caption"
              color={color}
              align="center"
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.label}
            >
              {t(`common.tabs.${name}`)}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: 2,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  tab: { flexGrow: 1, flexShrink: 1, minWidth: TARGET, alignItems: 'center', gap: 1, paddingVertical: 7 },
  icon: { paddingHorizontal: 10, paddingVertical: 2, borderRadius: 14 },
  selected: { backgroundColor: colors.peach },
  label: { maxWidth: '100%' },
}));
