import { decidingPosting } from '@periyol/shared/rules/balloons/balloonFlag';
import { bookedFlight } from '@periyol/shared/rules/planner/flightMornings';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFlagStatus } from '../../balloons/useFlagStatus';
import { useOutlooks } from '../../balloons/useOutlooks';
import { Bullets } from '../../components/Bullets';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Cluster } from '../../components/Cluster';
import { Heading } from '../../components/Heading';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { OutlookPill } from '../../components/OutlookPill';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useLinks } from '../../hooks/useLinks';
import { dotted } from '../../i18n/dotted';
import { useFormat } from '../../i18n/useFormat';
import { useTranslation } from '../../i18n/useTranslation';
import { Rebook } from '../../planner/Rebook';
import { routesStore } from '../../stores/routes';
import { stayStore } from '../../stores/stay';
import { useStored } from '../../stores/useStored';

export function BookedMornings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const links = useLinks();
  const { now, sectors, postedFor } = useFlagStatus();
  const { outlookFor } = useOutlooks();
  const flight = bookedFlight(useStored(routesStore), useStored(stayStore), now);
  if (!flight) return null;

  const { route, booking, date } = flight;
  // The plan does not know which sector the operator uses, so a red in any of them counts.
  const isRed = sectors.some(({ postings }) => decidingPosting(postings, date)?.flag === 'red');
  const mornings = flight.morningsLeft.filter((morning) => postedFor(morning) !== 'red');
  const others = mornings.filter((morning) => morning !== date);
  const steps =
    others.length > 0 ? (['confirm', 'rebook', 'refund'] as const) : (['confirm', 'refund'] as const);

  return (
    <Card role="region" aria-label={t('planner.mornings.title')} title={t('planner.mornings.title')}>
      <ListRow
        icon="airballoon-outline"
        title={booking.name}
        caption={dotted(format.date(date, 'weekday'), booking.time, booking.reference)}
        onPress={() => navigation.navigate('RouteEditor', { id: route.id, dayIndex: flight.dayIndex })}
      />
      {isRed && (
        <>
          <Notice tone="danger" icon="close-octagon" title={t('planner.mornings.redTitle')} />
          <Bullets items={steps.map((step) => t(`planner.mornings.${step}`))} />
        </>
      )}
      <Cluster>
        {booking.phone !== '' && (
          <Button
            kind={isRed ? 'primary' : 'outlined'}
            icon="phone"
            label={t('planner.callOperator')}
            onPress={() => links.open(`tel:${booking.phone}`)}
          />
        )}
        {others.length > 0 && <Rebook flight={flight} mornings={others} />}
      </Cluster>
      <Heading
        variant="row"
        title={t('planner.mornings.left', { count: mornings.length })}
        aside={mornings.length > 0 && <Tag label={t('planner.mornings.forecasts')} />}
      />
      {mornings.map((morning) => (
        <Cluster key={morning} accessible style={styles.morning}>
          <Text>
            {dotted(format.date(morning, 'weekday'), morning === date && t('planner.mornings.booked'))}
          </Text>
          <OutlookPill outlook={outlookFor(morning)} />
        </Cluster>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ morning: { alignItems: 'center', justifyContent: 'space-between' } });
