import { minuteOfDay } from '@periyol/shared/rules/planner/dayClock';
import { istanbulTime } from '@periyol/shared/rules/istanbulTime';
import { nextVisit } from '@periyol/shared/rules/planner/nextVisit';
import type { Route } from '@periyol/shared/schemas/route';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../components/Card';
import { FlagHeadline } from '../components/FlagHeadline';
import { ListRow } from '../components/ListRow';
import { Tag } from '../components/Tag';
import { Text } from '../components/Text';
import { dotted } from '../i18n/dotted';
import { useTranslation } from '../i18n/useTranslation';
import { Boundary } from '../loading/Boundary';
import { GUTTER } from '../theme/tokens';
import { NextStop } from './NextStop';
import { useSchedule } from './usePlanning';
import { useWording } from './useWording';

export function Today({ route, dayIndex, now }: { route: Route; dayIndex: number; now: Date }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wording = useWording();
  const day = useSchedule(route)[dayIndex];
  if (!day) return null;

  const minute = minuteOfDay(istanbulTime(now));
  const next = nextVisit(day, minute);
  const done = day.visits.filter(({ stop }) => stop.done).length;
  return (
    <Card
      style={styles.card}
      role="region"
      aria-label={t('planner.today.title')}
      title={dotted(t('planner.today.title'), wording.day(dayIndex))}
      aside={
        day.sunset !== null && (
          <Tag
            tone="accent"
            icon="weather-sunset"
            label={t('planner.today.sunset', { time: wording.time(day.sunset) })}
          />
        )
      }
    >
      <Boundary>
        <FlagHeadline />
      </Boundary>
      {next ? (
        <NextStop routeId={route.id} visit={next} minute={minute} />
      ) : (
        <Text color="secondary">{t('planner.today.nothingLeft')}</Text>
      )}
      <ListRow
        icon="map-marker-path"
        title={route.name}
        caption={t('planner.today.progress', { done, total: day.visits.length })}
        onPress={() => navigation.navigate('RouteEditor', { id: route.id, dayIndex })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { margin: GUTTER } });
