import type { Leg } from '@periyol/shared/rules/planner/daySchedule';
import { findRides } from '@periyol/shared/rules/planner/transitService';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Tag } from '../../components/Tag';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { TRAVEL_MODE_ICONS } from '../../components/travelModeIcons';
import { useGuide } from '../../guide/useGuide';
import { useTranslation } from '../../i18n/useTranslation';
import { useWording } from '../../planner/useWording';
import { RideRow } from './RideRow';
import { useStyles } from './styles';

interface Props {
  leg: Leg;
  onPress: (leg: Leg) => void;
  onDirections: (leg: Leg) => void;
}

export function LegStrip({ leg, onPress, onDirections }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const guide = useGuide();
  const duration = useWording().leg(leg);
  const rides = leg.mode === 'transit' ? findRides(leg.from, leg.to, guide) : null;

  return (
    <>
      <View style={styles.strip}>
        <Tap
          aria-label={`${t(`common.mode.${leg.mode}`)}: ${duration}`}
          depth={0.015}
          onPress={() => onPress(leg)}
          style={[styles.stripPart, styles.line, styles.fill]}
        >
          <Icon name={TRAVEL_MODE_ICONS[leg.mode]} size={18} color="travel" />
          <Text variant="caption" color="travel" style={styles.shrink}>
            {duration}
          </Text>
          <Icon name="chevron-down" size={16} color="travel" />
        </Tap>
        <Tap onPress={() => onDirections(leg)} style={[styles.stripPart, styles.line]}>
          <Text variant="caption" color="travel">
            {t('guide.directions.title')}
          </Text>
        </Tap>
      </View>
      {rides?.map((ride) => (
        <RideRow key={ride.link.id} ride={ride} />
      ))}
      {rides?.length === 0 && <Tag icon="bus-alert" label={t('planner.leg.noService')} />}
    </>
  );
}
