import { swapDays } from '@periyol/shared/rules/planner/fitStop';
import {
  addDay,
  allStops,
  canRemoveDay,
  removeDay,
  reorderDay,
  setStartTime,
} from '@periyol/shared/rules/planner/routeEdits';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { MomentField } from '../../components/form/MomentField';
import { ListRow } from '../../components/ListRow';
import { useToast } from '../../components/Toast';
import type { SheetState } from '../../hooks/useSheet';
import { useTranslation } from '../../i18n/useTranslation';
import { usePlanning } from '../../planner/usePlanning';
import { useRouteActions, type RouteChange } from '../../planner/useRoutes';
import { useWording } from '../../planner/useWording';
import type { Editor } from './editor';
import { OtherDays } from './OtherDays';
import { useStyles } from './styles';

export function RouteOptions({
  editor,
  closeThen,
}: { editor: Editor } & Pick<SheetState<void>, 'closeThen'>): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wording = useWording();
  const planning = usePlanning();
  const routes = useRouteActions();
  const toast = useToast();
  const { route, dayIndex, edit, editWithUndo } = editor;
  const day = route.days[dayIndex];
  const isRemovable = canRemoveDay(route, dayIndex);

  const swapWith = (other: number): void => {
    const order = allStops(route).map(({ id }) => id);
    const swap: RouteChange = (current) => swapDays(current, dayIndex, other, planning);
    editWithUndo(t('planner.swapped'), swap, (current) =>
      reorderDay(reorderDay(swap(current), dayIndex, order), other, order),
    );
  };
  const dropDay = (): void =>
    editWithUndo(
      t('planner.removed', { name: wording.day(dayIndex) }),
      (current) => removeDay(current, dayIndex),
      (current) => addDay(current, day, dayIndex),
    );
  const deleteRoute = (): void => {
    navigation.goBack();
    routes.remove(route.id);
    toast({
      message: t('planner.removed', { name: route.name }),
      action: { label: t('common.undo'), onPress: () => routes.add(() => route) },
    });
  };

  return (
    <>
      <MomentField
        mode="time"
        label={t('planner.dayStart')}
        value={day?.startTime ?? null}
        onChange={(time) => edit((current) => setStartTime(current, dayIndex, time))}
      />
      <OtherDays
        editor={editor}
        label={t('planner.swapWith')}
        isPossible={(other) => swapDays(route, dayIndex, other, planning) !== route}
        onChoose={(other) => closeThen(() => swapWith(other))}
      />
      <Card style={styles.menu}>
        <ListRow
          icon="pencil-outline"
          title={t('planner.nameAndDate')}
          onPress={() => closeThen(() => navigation.navigate('RouteDetails', { id: route.id }))}
        />
        {route.days.length > 1 && (
          <ListRow
            icon="calendar-remove-outline"
            color="danger"
            title={t('planner.removeDay')}
            caption={isRemovable ? undefined : t('planner.dayHeldByBooking')}
            endIcon={null}
            disabled={!isRemovable}
            onPress={() => closeThen(dropDay)}
          />
        )}
        <ListRow
          icon="trash-can-outline"
          color="danger"
          title={t('planner.deleteRoute')}
          endIcon={null}
          onPress={() => closeThen(deleteRoute)}
        />
      </Card>
    </>
  );
}
