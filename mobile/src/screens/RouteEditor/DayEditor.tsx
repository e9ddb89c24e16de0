import type { Leg, TimedVisit } from '@periyol/shared/rules/planner/daySchedule';
import { writingDirection } from '@periyol/shared/rules/languages';
import { putStop, removeStop, reorderDay } from '@periyol/shared/rules/planner/routeEdits';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { DirectionsSheet } from '../../components/DirectionsSheet';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useToast } from '../../components/Toast';
import { SortableList } from '../../gestures';
import type { RowState } from '../../gestures/SortableList';
import { useHaptics } from '../../hooks/useHaptics';
import { useSheet, type SheetState } from '../../hooks/useSheet';
import { useLanguage } from '../../i18n/useLanguage';
import { useTranslation } from '../../i18n/useTranslation';
import { BelowFold } from '../../loading/BelowFold';
import { useDaySchedule } from '../../planner/usePlanning';
import { useRouteActions } from '../../planner/useRoutes';
import { useWording } from '../../planner/useWording';
import { DayFooter } from './DayFooter';
import { DayHeader } from './DayHeader';
import { VisitsContext, type Editor } from './editor';
import { LegSheet } from './LegSheet';
import { LegStrip } from './LegStrip';
import { MinutesSheet } from './MinutesSheet';
import { StayLine } from './StayLine';
import { StopCard } from './StopCard';
import { StopSheet } from './StopSheet';
import { useStyles } from './styles';

function DeleteHint(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.behindCard}>
      <Icon name="trash-can-outline" color="danger" />
      <Text variant="label" color="danger">
        {t('common.delete')}
      </Text>
    </View>
  );
}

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
  const day = useDaySchedule(route, dayIndex);
  const { visits, wayBack, stay } = day;
  const ids = visits.map(({ stop }) => stop.id);

  const showIn = (sheet: SheetState<TimedVisit>, id: string): void => {
    const visit = visits[ids.indexOf(id)];
    if (visit) sheet.show(visit);
  };
  const onOptions = useLatestCallback((id: string) => showIn(stopSheet, id));
  const onMinutes = useLatestCallback((id: string) => showIn(minutesSheet, id));
  const [onLeg, onDirections] = [legSheet.show, directions.show];
  const renderStop = useCallback(
    (id: string, row: RowState) => (
      <StopCard id={id} {...row} {...{ onOptions, onMinutes, onLeg, onDirections }} />
    ),
    [onOptions, onMinutes, onLeg, onDirections],
  );

  const edit: Editor['edit'] = (change) => routes.edit(route.id, change);
  const editWithUndo: Editor['editWithUndo'] = (message, change, undo) => {
    edit(change);
    toast({ message, action: { label: t('common.undo'), onPress: () => edit(undo) } });
  };
  const editor = { route, dayIndex, day, showDay, edit, editWithUndo };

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

  return (
    <VisitsContext value={visits}>
      <SortableList
        ids={ids}
        renderRow={renderStop}
        BehindRow={DeleteHint}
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
                <LegStrip leg={visits[0].legIn} onPress={onLeg} onDirections={onDirections} />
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
                <LegStrip leg={wayBack} onPress={onLeg} onDirections={onDirections} />
              </StayLine>
            )}
            <BelowFold key={dayIndex}>
              <DayFooter editor={editor} />
            </BelowFold>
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
    </VisitsContext>
  );
}
