import type { Leg } from '@periyol/shared/rules/planner/daySchedule';
import { setLegMode } from '@periyol/shared/rules/planner/routeEdits';
import { findRides } from '@periyol/shared/rules/planner/transitService';
import { estimateTravelMinutes, TRAVEL_MODES, type TravelMode } from '@periyol/shared/rules/travelTime';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TRAVEL_MODE_ICONS } from '../../components/travelModeIcons';
import { useGuide } from '../../guide/useGuide';
import type { SheetState } from '../../hooks/useSheet';
import { useTranslation } from '../../i18n/useTranslation';
import { useWording } from '../../planner/useWording';
import type { Editor } from './editor';

export function LegSheet({
  editor: { dayIndex, edit },
  sheet: { subject: leg, control },
}: {
  editor: Editor;
  sheet: SheetState<Leg>;
}): ReactNode {
  const { t } = useTranslation();
  const guide = useGuide();
  const wording = useWording();
  if (!leg) return null;

  const captionFor = (mode: TravelMode): string => {
    if (mode === 'transit' && findRides(leg.from, leg.to, guide).length === 0)
      return t('planner.leg.noService');
    return wording.leg(
      mode === leg.mode ? leg : { minutes: estimateTravelMinutes(leg.from, leg.to, mode), isRoadTime: false },
    );
  };
  const choose = (mode: TravelMode): void => {
    control.onClose();
    edit((route) => setLegMode(route, dayIndex, leg.fromStopId, mode));
  };

  return (
    <Sheet {...control} title={t('planner.leg.title')} subtitle={leg.toName}>
      <Card role="radiogroup" aria-label={t('planner.leg.title')}>
        {TRAVEL_MODES.map((mode) => (
          <ListRow
            key={mode}
            role="radio"
            aria-checked={mode === leg.mode}
            icon={TRAVEL_MODE_ICONS[mode]}
            title={t(`common.mode.${mode}`)}
            caption={captionFor(mode)}
            endIcon={mode === leg.mode ? 'radiobox-marked' : 'radiobox-blank'}
            onPress={() => choose(mode)}
          />
        ))}
      </Card>
      <Text variant="small" color="secondary">
        {t('planner.leg.hint')}
      </Text>
    </Sheet>
  );
}
