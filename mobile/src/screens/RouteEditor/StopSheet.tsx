import type { TimedVisit } from '@periyol/shared/rules/planner/daySchedule';
import { fitStop } from '@periyol/shared/rules/planner/fitStop';
import { changeStop, hasRoom, putStop } from '@periyol/shared/rules/planner/routeEdits';
import type { Stop } from '@periyol/shared/schemas/route';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Cluster } from '../../components/Cluster';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useLinks } from '../../hooks/useLinks';
import type { SheetState } from '../../hooks/useSheet';
import { useTranslation } from '../../i18n/useTranslation';
import { usePlanning } from '../../planner/usePlanning';
import type { RouteChange } from '../../planner/useRoutes';
import { useWording } from '../../planner/useWording';
import type { Editor } from './editor';
import { OtherDays } from './OtherDays';
import { useStyles } from './styles';

interface Props {
  editor: Editor;
  sheet: SheetState<TimedVisit>;
  onRemove: (stopId: string) => void;
}

export function StopSheet({
  editor,
  sheet: { subject: visit, control, closeThen },
  onRemove,
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wording = useWording();
  const planning = usePlanning();
  const links = useLinks();
  if (!visit) return null;

  const { route, dayIndex, day, edit } = editor;
  const { stop, name, place, inGuide, warnings } = visit;
  const position = day.visits.findIndex((each) => each.stop.id === stop.id);
  const apply = (change: RouteChange): void => {
    control.onClose();
    edit(change);
  };
  const moveTo = (to: number): void => apply((current) => putStop(current, stop, dayIndex, to));
  const replace = (changed: Stop): void => apply((current) => changeStop(current, stop.id, () => changed));

  const openDetails = (): void => {
    if (stop.kind === 'place') return navigation.navigate(place ? 'Place' : 'Region', { id: stop.placeId });
    if (stop.kind === 'trail') return navigation.navigate('Trail', { id: stop.trailId });
    const kind = stop.kind === 'booking' && stop.isFlight ? 'flight' : stop.kind;
    navigation.navigate('OwnStop', { routeId: route.id, dayIndex, kind, stopId: stop.id });
  };
  const isOwn = stop.kind !== 'place' && stop.kind !== 'trail';

  return (
    <Sheet {...control} title={name} subtitle={wording.span(visit)}>
      {warnings.includes('closureNotice') && (
        <Notice title={t('planner.warning.closureNotice')} detail={place?.closure?.notice} />
      )}
      <Card style={styles.menu}>
        <ListRow
          icon={stop.done ? 'undo' : 'check-circle-outline'}
          title={t(stop.done ? 'planner.stop.untick' : 'planner.stop.tick')}
          endIcon={null}
          onPress={() => replace({ ...stop, done: !stop.done })}
        />
        {inGuide && (
          <ListRow
            icon="book-open-outline"
            title={t('planner.stop.about')}
            onPress={() => closeThen(openDetails)}
          />
        )}
        {isOwn && (
          <ListRow
            icon="pencil-outline"
            title={t('planner.stop.edit')}
            onPress={() => closeThen(openDetails)}
          />
        )}
        {stop.kind === 'place' && inGuide && (
          <ListRow
            icon="taxi"
            title={t('planner.takeMeHere')}
            onPress={() => closeThen(() => navigation.navigate('TakeMeHere', { placeId: stop.placeId }))}
          />
        )}
        {stop.kind === 'trail' && inGuide && (
          <ListRow
            icon="swap-horizontal"
            title={t('planner.stop.reverse')}
            endIcon={null}
            onPress={() => replace({ ...stop, reversed: !stop.reversed })}
          />
        )}
        {stop.kind === 'booking' && stop.phone !== '' && (
          <ListRow
            icon="phone"
            title={t('planner.callOperator')}
            onPress={() => closeThen(() => links.open(`tel:${stop.phone}`))}
          />
        )}
      </Card>
      <Cluster>
        <Button
          icon="arrow-up"
          label={t('planner.stop.earlier')}
          disabled={position <= 0}
          onPress={() => moveTo(position - 1)}
          style={styles.grow}
        />
        <Button
          icon="arrow-down"
          label={t('planner.stop.later')}
          disabled={position < 0 || position === day.visits.length - 1}
          onPress={() => moveTo(position + 1)}
          style={styles.grow}
        />
      </Cluster>
      <OtherDays
        editor={editor}
        label={t('planner.stop.moveToDay')}
        isPossible={(to) => hasRoom(route, to)}
        onChoose={(to) => apply((current) => fitStop(current, stop, to, planning))}
      />
      <Button
        kind="danger"
        icon="trash-can-outline"
        label={t('planner.stop.remove')}
        onPress={() => closeThen(() => onRemove(stop.id))}
      />
    </Sheet>
  );
}
