import { moveFlight, type BookedFlight } from '@periyol/shared/rules/planner/flightMornings';
import type { PlainDate } from '@periyol/shared/rules/plainDate';
import type { Route } from '@periyol/shared/schemas/route';
import type { ReactNode } from 'react';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { ListRow } from '../components/ListRow';
import { Sheet } from '../components/Sheet';
import { useSheet } from '../hooks/useSheet';
import { useFormat } from '../i18n/useFormat';
import { useTranslation } from '../i18n/useTranslation';
import { usePlanning } from './usePlanning';
import { useRouteActions } from './useRoutes';

export function Rebook({ flight, mornings }: { flight: BookedFlight; mornings: PlainDate[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const planning = usePlanning();
  const routes = useRouteActions();
  const sheet = useSheet();
  const keep = (moved: Route): void => sheet.closeThen(() => routes.edit(moved.id, () => moved));

  return (
    <>
      <Button
        icon="calendar-refresh-outline"
        label={t('planner.mornings.rebooked')}
        onPress={() => sheet.show()}
      />
      <Sheet
        {...sheet.control}
        title={t('planner.mornings.rebooked')}
        subtitle={t('planner.mornings.rebookedHint')}
      >
        <Card>
          {mornings.map((morning) => {
            const moved = moveFlight(flight, morning, planning);
            return (
              <ListRow
                key={morning}
                title={format.date(morning, 'long')}
                disabled={!moved}
                onPress={() => moved && keep(moved)}
              />
            );
          })}
        </Card>
      </Sheet>
    </>
  );
}
