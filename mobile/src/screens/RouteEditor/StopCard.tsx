import type { Leg, TimedVisit } from '@periyol/shared/rules/planner/daySchedule';
import isEqual from 'fast-deep-equal';
import type { TFunction } from 'i18next';
import { memo, use, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import type { RowState } from '../../gestures/SortableList';
import { dotted } from '../../i18n/dotted';
import { useTranslation } from '../../i18n/useTranslation';
import { StopWarnings } from '../../planner/StopWarnings';
import { useWording } from '../../planner/useWording';
import { useFormat } from '../../i18n/useFormat';
import { VisitsContext } from './editor';
import { LegStrip } from './LegStrip';
import { useStyles } from './styles';

const LEAST_FREE_MINUTES = 10;

interface StopActions {
  onOptions: (stopId: string) => void;
  onMinutes: (stopId: string) => void;
  onLeg: (leg: Leg) => void;
  onDirections: (leg: Leg) => void;
}

interface Props extends StopActions, RowState, Pick<TimedVisit, 'stop' | 'name' | 'warnings'> {
  caption: string | null;
  freeAfter: number;
  legOut: Leg | null;
}

function captionOf({ stop, name, nameLocal, trailEnds }: TimedVisit, t: TFunction): string | null {
  if (stop.kind === 'booking')
    return dotted(t('planner.stop.bookedFor', { time: stop.time }), stop.reference);
  if (stop.kind === 'pin') return t('planner.kind.pin');
  if (trailEnds)
    return `${t('guide.trail.start')}: ${trailEnds.from}\n${t('guide.trail.end')}: ${trailEnds.to}`;
  return nameLocal === name ? null : nameLocal;
}

function NumberAndTimes({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const wording = useWording();
  const visits = use(VisitsContext);
  const visit = visits.find(({ stop }) => stop.id === id);
  return (
    visit && (
      <Text variant="caption" color={visit.stop.done ? 'success' : 'accent'}>
        {dotted(String(visits.indexOf(visit) + 1), wording.span(visit), visit.stop.done && t('planner.done'))}
      </Text>
    )
  );
}

// One edit shifts the times of every later stop, so those are kept out of what is compared.
const UntimedCard = memo(function UntimedCard({
  stop,
  name,
  caption,
  warnings,
  freeAfter,
  legOut,
  drag,
  isLifted,
  isSwiping,
  ...actions
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const minutes = t('common.minutes', { minutes: stop.visitMinutes });

  return (
    <Card role="group" aria-label={name} testID="stop" style={[styles.stop, isLifted && styles.lifted]}>
      <View style={styles.line}>
        <Tap
          accessibilityHint={t('planner.options')}
          depth={0.015}
          onPress={() => isSwiping || actions.onOptions(stop.id)}
          style={styles.stopWords}
        >
          <NumberAndTimes id={stop.id} />
          <Text variant="row" style={stop.done && styles.ticked}>
            {name}
          </Text>
          {caption !== null && (
            <Text variant="small" color="secondary">
              {caption}
            </Text>
          )}
        </Tap>
        <Button
          label={minutes}
          aria-label={`${t('planner.visit')}: ${minutes}`}
          onPress={() => isSwiping || actions.onMinutes(stop.id)}
          style={styles.minutes}
        />
        {/* A screen reader or a keyboard moves the stop from its options instead. */}
        <Pressable aria-hidden tabIndex={-1} testID="drag-handle" onPressIn={drag} style={styles.handle}>
          <Icon name="drag" size={24} color="secondary" />
        </Pressable>
      </View>
      {!stop.done && <StopWarnings warnings={warnings} />}
      {freeAfter >= LEAST_FREE_MINUTES && (
        <View style={styles.line}>
          <Icon name="timer-sand" size={16} color="secondary" />
          <Text variant="small" color="secondary" style={styles.fill}>
            {t('planner.stop.thenFree', { duration: format.duration(freeAfter) })}
          </Text>
        </View>
      )}
      {legOut && (
        <LegStrip
          leg={legOut}
          onPress={(leg) => isSwiping || actions.onLeg(leg)}
          onDirections={(leg) => isSwiping || actions.onDirections(leg)}
        />
      )}
    </Card>
  );
}, isEqual);

export function StopCard({ id, ...row }: { id: string } & StopActions & RowState): ReactNode {
  const { t } = useTranslation();
  const visits = use(VisitsContext);
  const index = visits.findIndex(({ stop }) => stop.id === id);
  const [visit, next] = [visits[index], visits[index + 1]];
  return (
    visit && (
      <UntimedCard
        {...row}
        stop={visit.stop}
        name={visit.name}
        caption={captionOf(visit, t)}
        warnings={visit.warnings}
        freeAfter={next?.freeMinutes ?? 0}
        legOut={next?.legIn ?? null}
      />
    )
  );
}
