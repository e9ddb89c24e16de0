import { emptyRoute } from '@periyol/shared/rules/planner/newRoute';
import { dateOfDay } from '@periyol/shared/rules/planner/routeDates';
import { hasRoom } from '@periyol/shared/rules/planner/routeEdits';
import type { Route } from '@periyol/shared/schemas/route';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { ListRow } from '../components/ListRow';
import { Text } from '../components/Text';
import { useToast } from '../components/Toast';
import { dotted } from '../i18n/dotted';
import { useTranslation } from '../i18n/useTranslation';
import { routesStore } from '../stores/routes';
import { useStored } from '../stores/useStored';
import { stopFor, useAddFromGuide, type GuideTarget } from './useAddFromGuide';
import { useRouteActions } from './useRoutes';
import { useWording } from './useWording';

export function RouteChooser({ target, onClose }: { target: GuideTarget; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wording = useWording();
  const toast = useToast();
  const routes = useStored(routesStore);
  const { add } = useRouteActions();
  const addFromGuide = useAddFromGuide();

  const addTo = (chosen: Route | null, dayIndex: number): void => {
    const { id, name } =
      chosen ?? add((stamps) => emptyRoute({ name: t('planner.defaultName'), startDate: null }, stamps));
    addFromGuide(target, id, dayIndex);
    onClose();
    toast({
      message: t('planner.add.added', { name }),
      action: {
        label: t('planner.openRoute'),
        onPress: () => navigation.navigate('RouteEditor', { id, dayIndex }, { pop: true }),
      },
    });
  };

  return (
    <>
      {routes.length === 0 && (
        <Text variant="prose" color="secondary">
          {t('planner.add.firstRoute')}
        </Text>
      )}
      {routes.map((route) => (
        <Card key={route.id} title={route.name}>
          {route.days.map((day, dayIndex) => (
            <ListRow
              key={dayIndex}
              title={wording.day(dayIndex, dateOfDay(route, dayIndex))}
              caption={dotted(
                t('planner.stops', { count: day.stops.length }),
                stopFor(target, day) && t('planner.add.already'),
              )}
              endIcon="plus"
              disabled={!hasRoom(route, dayIndex)}
              onPress={() => addTo(route, dayIndex)}
            />
          ))}
        </Card>
      ))}
      <Button
        large
        kind={routes.length === 0 ? 'primary' : 'outlined'}
        icon="plus"
        label={t('planner.newRoute')}
        onPress={() => addTo(null, 0)}
      />
    </>
  );
}
