import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactNode } from 'react';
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

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  name: keyof TabParams;
  routeKey: string;
  selected: boolean;
}

const Tab = memo(function Tab({ name, routeKey, selected, navigation }: TabProps): ReactNode {
  const styles = useStyles();
  const label = useTranslation().t(`common.tabs.${name}`);
  const color = selected ? 'accent' : 'secondary';
  const open = (): void => {
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    navigation.navigate(name);
  };
  return (
    <Tap
      role="tab"
      aria-selected={selected}
      aria-label={label}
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
        {label}
      </Text>
    </Tap>
  );
});

/** Tabs take the width that their labels need: six equal ones would cut words off in most languages. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => (
        <Tab
          key={key}
          name={name as keyof TabParams}
          routeKey={key}
          selected={index === state.index}
          navigation={navigation}
        />
      ))}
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
