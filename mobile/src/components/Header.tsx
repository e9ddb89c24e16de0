import { useNavigation, useRoute } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsCramped } from '../hooks/useIsCramped';
import { useTranslation } from '../i18n/useTranslation';
import { RADIUS, TARGET } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Tap } from './Tap';
import { Text } from './Text';

const MAX_TEXT_SCALE = 1.3;

export const Header = memo(function Header({ title }: { title: string }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name } = useRoute();
  const insets = useSafeAreaInsets();
  const isTab = navigation.getState()?.type === 'tab';
  const hasRoomForLabel = !useIsCramped() || isTab;
  return (
    <View style={[styles.bar, { paddingTop: insets.top + 7 }]}>
      {!isTab && (
        <IconButton icon="arrow-left" label={t('common.back')} onPress={() => navigation.goBack()} />
      )}
      <Text
        role={title ? 'heading' : undefined}
        variant={isTab ? 'figure' : 'section'}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={[styles.title, isTab && styles.tabTitle]}
      >
        {title}
      </Text>
      {name !== 'Safety' && (
        <Tap
          aria-label={t('safety.title')}
          onPress={() => navigation.navigate('Safety', undefined, { pop: true })}
          style={styles.safetyTarget}
        >
          <View style={styles.safety}>
            <Icon name="lifebuoy" size={17} color="danger" />
            {hasRoomForLabel && (
              <Text variant="caption" color="danger" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
                {t('safety.title')}
              </Text>
            )}
          </View>
        </Tap>
      )}
      {name !== 'Settings' && (
        <IconButton
          icon="cog-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings', undefined, { pop: true })}
        />
      )}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingBottom: 7,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  title: { flex: 1, minWidth: 0, marginHorizontal: 4 },
  tabTitle: { marginStart: 14 },
  safetyTarget: { minHeight: TARGET, justifyContent: 'center', paddingHorizontal: 4 },
  safety: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 11,
    paddingVertical: 7,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.dangerTint,
  },
}));
