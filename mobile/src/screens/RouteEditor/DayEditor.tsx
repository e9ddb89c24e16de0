import type { Leg, TimedVisit } from '@periyol/shared/rules/planner/daySchedule';
import { writingDirection } from '@periyol/shared/rules/languages';
import { putStop, removeStop, reorderDay } from '@periyol/shared/rules/planner/routeEdits';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DirectionsSheet } from '../../components/DirectionsSheet';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useToast } from '../../components/Toast';
import { SortableList } from '../../gestures';
import type { RowState } from '../../gestures/SortableList';
import { useHaptics } from '../../hooks/useHaptics';
import { useSheet } from '../../hooks/useSheet';
import { useLanguage } from '../../i18n/useLanguage';
import { useTranslation } from '../../i18n/useTranslation';
import { useSchedule } from '../../planner/usePlanning';
import { useRouteActions } from '../../planner/useRoutes';
import { useWording } from '../../planner/useWording';
import { DayFooter } from './DayFooter';
import { DayHeader } from './DayHeader';
import type { Editor } from './editor';
import { LegSheet } from './LegSheet';
import { LegStrip } from './LegStrip';
import { MinutesSheet } from './MinutesSheet';
import { StayLine } from './StayLine';
import { StopCard } from './StopCard';
import { StopSheet } from './StopSheet';
import { useStyles } from './styles';

export function DayEditor({
  route,
  dayIndex,
  showDay,
}: Pick<Editor, 'route' | 'dayIndex' | 'showDay'>): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const wording = useWording();
  const language = useLanguage();
  const toast = useToast();
  const haptics = useHaptics();
  const routes = useRouteActions();
  const [stopSheet, minutesSheet] = [useSheet<TimedVisit>(), useSheet<TimedVisit>()];
  const [legSheet, directions] = [useSheet<Leg>(), useSheet<Leg>()];
  const day = useSchedule(route)[dayIndex];
  if (!day) return null;

  const edit: Editor['edit'] = (change) => routes.edit(route.id, change);
  const editWithUndo: Editor['editWithUndo'] = (message, change, undo) => {
    edit(change);
    toast({ message, action: { label: t('common.undo'), onPress: () => edit(undo) } });
  };
  const editor = { route, dayIndex, day, showDay, edit, editWithUndo };
  const { visits, wayBack, stay } = day;
  const ids = visits.map(({ stop }) => stop.id);

  const remove = (id: string): void => {
    const position = ids.indexOf(id);
    if (!visits[position]) return;
    const { stop, name } = visits[position];
    editWithUndo(
      t('planner.removed', { name }),
      (current) => removeStop(current, stop.id),
      (current) => putStop(current, stop, dayIndex, position),
    );
  };
  const strip = (leg: Leg | null | undefined, isSwiping = false): ReactNode =>
    leg && (
      <LegStrip
        leg={leg}
        onPress={() => isSwiping || legSheet.show(leg)}
        onDirections={() => isSwiping || directions.show(leg)}
      />
    );

  const renderStop = (id: string, { drag, isLifted, isSwiping }: RowState): ReactNode => {
    const index = ids.indexOf(id);
    const [visit, next] = [visits[index], visits[index + 1]];
    return (
      visit && (
        <StopCard
          visit={visit}
          number={index + 1}
          freeAfter={next?.freeMinutes ?? 0}
          isLifted={isLifted}
          onDrag={drag}
          onOptions={() => isSwiping || stopSheet.show(visit)}
          onMinutes={() => isSwiping || minutesSheet.show(visit)}
        >
          {strip(next?.legIn)}
        </StopCard>
      )
    );
  };

  return (
    <>
      <SortableList
        ids={ids}
        renderRow={renderStop}
        behindRow={
          <View aria-hidden style={styles.behindCard}>
            <Icon name="trash-can-outline" color="danger" />
            <Text variant="label" color="danger">
              {t('common.delete')}
            </Text>
          </View>
        }
        rowStyle={styles.section}
        contentContainerStyle={styles.list}
        direction={writingDirection(language)}
        onLift={() => haptics('tick')}
        onReorder={(order) => edit((current) => reorderDay(current, dayIndex, order))}
        onRemove={remove}
        ListHeaderComponent={
          <View style={styles.section}>
            <DayHeader editor={editor} />
            {stay && visits[0]?.legIn && (
              <StayLine
                label={t('planner.stay.leave', { name: stay.name, time: wording.time(visits[0].leaveAt) })}
              >
                {strip(visits[0].legIn)}
              </StayLine>
            )}
          </View>
        }
        ListEmptyComponent={<EmptyState icon="map-marker-plus-outline" message={t('planner.emptyDay')} />}
        ListFooterComponent={
          <View style={styles.section}>
            {wayBack && (
              <StayLine
                label={t('planner.stay.back', { name: wayBack.toName, time: wording.time(wayBack.arrival) })}
              >
                {strip(wayBack)}
              </StayLine>
            )}
            <DayFooter editor={editor} />
          </View>
        }
      />
      <StopSheet editor={editor} sheet={stopSheet} onRemove={remove} />
      <MinutesSheet editor={editor} sheet={minutesSheet} />
      <LegSheet editor={editor} sheet={legSheet} />
      {directions.subject && (
        <DirectionsSheet
          {...directions.control}
          name={directions.subject.toName}
          to={directions.subject.to}
          roughPin={directions.subject.endsAtRoughPin}
        />
      )}
    </>
  );
}
