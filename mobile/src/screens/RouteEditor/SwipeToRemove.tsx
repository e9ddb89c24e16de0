import { writingDirection } from '@periyol/shared/rules/languages';
import type { ComponentProps, ComponentType, PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SwipeRow } from 'react-native-swipe-list-view';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useLanguage } from '../../i18n/useLanguage';
import { MOTION } from '../../theme/tokens';
import { useStyles } from './styles';

const REMOVING_DISTANCE = 110;

// The library's types leave out `children`.
const Row = SwipeRow as unknown as ComponentType<PropsWithChildren<ComponentProps<typeof SwipeRow>>>;

export function SwipeToRemove({
  onRemove,
  children,
}: PropsWithChildren<{ onRemove: () => void }>): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const isMirrored = writingDirection(useLanguage()) === 'rtl';
  return (
    <View style={styles.section}>
      <Row
        disableLeftSwipe={isMirrored}
        disableRightSwipe={!isMirrored}
        disableHiddenLayoutCalculation
        closeOnRowPress={false}
        directionalDistanceChangeThreshold={16}
        useNativeDriver={MOTION.useNativeDriver}
        swipeGestureEnded={(_, { gestureState: { dx, dy } }) => {
          if ((isMirrored ? dx : -dx) > Math.max(REMOVING_DISTANCE, Math.abs(dy))) onRemove();
        }}
      >
        <View aria-hidden style={styles.behindCard}>
          <Icon name="trash-can-outline" color="danger" />
          <Text variant="label" color="danger">
            {t('common.delete')}
          </Text>
        </View>
        {children}
      </Row>
    </View>
  );
}
