import { istanbulDate } from '@periyol/shared/rules/istanbulTime';
import { routeUnderway } from '@periyol/shared/rules/planner/routeDates';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { Today } from '../../planner/Today';
import { routesStore } from '../../stores/routes';
import { useStored } from '../../stores/useStored';
import { COLUMN } from '../../theme/tokens';

/** Outside a trip it draws nothing, and asks for neither the whole guide nor the flag. */
export function TodayCard(): ReactNode {
  const now = useNow();
  const underway = routeUnderway(useStored(routesStore), istanbulDate(now));
  return (
    underway && (
      <View style={COLUMN}>
        <Today {...underway} now={now} />
      </View>
    )
  );
}
