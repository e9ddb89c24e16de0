import type { ReactNode } from 'react';
import { Bullets } from '../../components/Bullets';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Hero } from '../../components/Hero';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useGestureWarmUp } from '../../gestures';
import { useGuide } from '../../guide/useGuide';
import { dotted } from '../../i18n/dotted';
import { useTranslation } from '../../i18n/useTranslation';
import { BelowFold } from '../../loading/BelowFold';
import type { ScreenProps } from '../../navigation/types';
import { DayMapPreview } from '../../planner/DayMapPreview';
import { DayTotals } from '../../planner/DayTotals';
import { previewPlan } from '../../planner/previewPlan';
import { SiteRow } from '../../planner/SiteRow';
import { useAddReadyPlan } from '../../planner/useAddReadyPlan';
import { useWording } from '../../planner/useWording';

export function ReadyPlanScreen({ route: { params }, navigation }: ScreenProps<'ReadyPlan'>): ReactNode {
  useGestureWarmUp();
  const { t } = useTranslation();
  const guide = useGuide();
  const wording = useWording();
  const addPlan = useAddReadyPlan();
  const plan = guide.plans.find(({ id }) => id === params.id);
  if (!plan) {
    return (
      <Screen title={t('planner.readyMade')}>
        <EmptyState icon="map-marker-path" message={t('guide.gone')} />
      </Screen>
    );
  }

  const days = previewPlan(plan, guide);
  const eyebrow = dotted(t('planner.days', { count: plan.days }), wording.stops(days));
  return (
    <Screen
      title={t('planner.readyMade')}
      blocksInView={2}
      hero={
        <Hero
          picture={plan.picture}
          eyebrow={eyebrow}
          title={plan.names}
          caption={plan.tagline}
          minHeight={250}
        />
      }
      footer={
        <Button
          large
          kind="primary"
          icon="plus"
          label={t('planner.addToPlan')}
          onPress={() => addPlan(plan)}
        />
      }
    >
      <Text variant="prose">{plan.description}</Text>
      {days.map((day, dayIndex) => (
        <Card key={dayIndex} title={wording.day(dayIndex)}>
          <DayTotals day={day} />
          <DayMapPreview title={wording.day(dayIndex)} day={day} />
          <BelowFold>
            {day.visits.map((visit, index) => {
              const { stop, place } = visit;
              const site =
                place ?? guide.regions.find(({ id }) => stop.kind === 'place' && id === stop.placeId);
              return (
                site && (
                  <SiteRow
                    key={index}
                    picture={site.picture}
                    title={site.names}
                    caption={dotted(String(index + 1), wording.span(visit))}
                    endIcon="chevron-right"
                    onPress={() => navigation.navigate(place ? 'Place' : 'Region', { id: site.id })}
                  />
                )
              );
            })}
          </BelowFold>
        </Card>
      ))}
      {plan.tips.length > 0 && (
        <Card title={t('guide.goodToKnow')}>
          <Bullets items={plan.tips} />
        </Card>
      )}
    </Screen>
  );
}
