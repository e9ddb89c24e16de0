import type { TimedVisit } from '@periyol/shared/rules/planner/daySchedule';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { dotted } from '../../i18n/dotted';
import { useTranslation } from '../../i18n/useTranslation';
import { StopWarnings } from '../../planner/StopWarnings';
import { useWording } from '../../planner/useWording';
import { useFormat } from '../../i18n/useFormat';
import { useStyles } from './styles';

const LEAST_FREE_MINUTES = 10;

interface Props {
  visit: TimedVisit;
  number: number;
  freeAfter: number;
  isLifted: boolean;
  onDrag: () => void;
  onOptions: () => void;
  onMinutes: () => void;
  /** The way on to the next stop. */
  children: ReactNode;
}

function captionOf({ stop, name, nameLocal, trailEnds }: TimedVisit, t: TFunction): string | null {
  if (stop.kind === 'booking')
    return dotted(t('planner.stop.bookedFor', { time: stop.time }), stop.reference);
  if (stop.kind === 'pin') return t('planner.kind.pin');
  if (trailEnds)
    return `${t('guide.trail.start')}: ${trailEnds.from}\n${t('guide.trail.end')}: ${trailEnds.to}`;
  return nameLocal === name ? null : nameLocal;
}

export function StopCard({
  visit,
  number,
  freeAfter,
  isLifted,
  onDrag,
  onOptions,
  onMinutes,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();
  const { stop, name } = visit;
  const caption = captionOf(visit, t);
  const minutes = t('common.minutes', { minutes: stop.visitMinutes });

  return (
    <Card role="group" aria-label={name} testID="stop" style={[styles.stop, isLifted && styles.lifted]}>
      <View style={styles.line}>
        <Tap
          accessibilityHint={t('planner.options')}
          depth={0.015}
          onPress={onOptions}
          style={styles.stopWords}
        >
          <Text variant="caption" color={stop.done ? 'success' : 'accent'}>
            {dotted(String(number), wording.span(visit), stop.done && t('planner.done'))}
          </Text>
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
          onPress={onMinutes}
          style={styles.minutes}
        />
        {/* A screen reader or a keyboard moves the stop from its options instead. */}
        <Pressable aria-hidden tabIndex={-1} testID="drag-handle" onPressIn={onDrag} style={styles.handle}>
          <Icon name="drag" size={24} color="secondary" />
        </Pressable>
      </View>
      {!stop.done && <StopWarnings warnings={visit.warnings} />}
      {freeAfter >= LEAST_FREE_MINUTES && (
        <View style={styles.line}>
          <Icon name="timer-sand" size={16} color="secondary" />
          <Text variant="small" color="secondary" style={styles.fill}>
            {t('planner.stop.thenFree', { duration: format.duration(freeAfter) })}
          </Text>
        </View>
      )}
      {children}
    </Card>
  );
}
