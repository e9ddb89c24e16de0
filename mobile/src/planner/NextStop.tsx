import type { TimedVisit } from '@periyol/shared/rules/planner/daySchedule';
import { changeStop } from '@periyol/shared/rules/planner/routeEdits';
import { hasRoughPin } from '@periyol/shared/rules/planner/visits';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../components/Button';
import { Cluster } from '../components/Cluster';
import { DirectionsSheet } from '../components/DirectionsSheet';
import { Eyebrow } from '../components/Eyebrow';
import { Tag } from '../components/Tag';
import { Text } from '../components/Text';
import { useToast } from '../components/Toast';
import { TRAVEL_MODE_ICONS } from '../components/travelModeIcons';
import { useHaptics } from '../hooks/useHaptics';
import { useSheet } from '../hooks/useSheet';
import { dotted } from '../i18n/dotted';
import { useTranslation } from '../i18n/useTranslation';
import { StopWarnings } from './StopWarnings';
import { useRouteActions } from './useRoutes';
import { useWording } from './useWording';

export function NextStop({
  routeId,
  visit,
  minute,
}: {
  routeId: string;
  visit: TimedVisit;
  minute: number;
}): ReactNode {
  const { t } = useTranslation();
  const wording = useWording();
  const routes = useRouteActions();
  const toast = useToast();
  const haptics = useHaptics();
  const directions = useSheet();
  const { stop, name, entry, legIn, leaveAt } = visit;
  const destination = stop.kind === 'booking' ? stop.point : entry;

  const setDone = (done: boolean): void =>
    routes.edit(routeId, (route) => changeStop(route, stop.id, (saved) => ({ ...saved, done })));
  const tick = (): void => {
    setDone(true);
    haptics('success');
    toast({
      message: dotted(name, t('planner.done')),
      action: { label: t('common.undo'), onPress: () => setDone(false) },
    });
  };

  return (
    <>
      <View accessible>
        <Eyebrow>{dotted(t('planner.today.next'), wording.span(visit))}</Eyebrow>
        <Text variant="figure">{name}</Text>
      </View>
      {legIn && (
        <Tag
          tone="travel"
          icon={TRAVEL_MODE_ICONS[legIn.mode]}
          label={dotted(
            t(minute <= leaveAt ? 'planner.today.leaveAt' : 'planner.today.wasToLeave', {
              time: wording.time(leaveAt),
            }),
            wording.leg(legIn),
          )}
        />
      )}
      <StopWarnings warnings={visit.warnings.filter((warning) => warning !== 'bookingMissed')} />
      <Cluster>
        <Button kind="primary" icon="check" label={t('planner.stop.tick')} onPress={tick} />
        {destination && (
          <Button icon="directions" label={t('guide.directions.title')} onPress={() => directions.show()} />
        )}
      </Cluster>
      {destination && (
        <DirectionsSheet {...directions.control} name={name} to={destination} roughPin={hasRoughPin(visit)} />
      )}
    </>
  );
}
