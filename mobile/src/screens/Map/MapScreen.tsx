import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import { DayRouteMap } from './DayRouteMap';
import { GuideMap } from './GuideMap';

export function MapScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen scroll={false} title={t('common.tabs.Map')}>
      <GuideMap />
    </Screen>
  );
}

/** The map opened from another screen, on one thing. */
export function FullMapScreen({ route: { params: focus } }: ScreenProps<'FullMap'>): ReactNode {
  const { t } = useTranslation();
  const key = JSON.stringify(focus);
  return (
    <Screen scroll={false} title={focus.kind === 'stops' ? focus.title : t('common.tabs.Map')}>
      {focus.kind === 'stops' ? (
        <DayRouteMap key={key} stops={focus.stops} />
      ) : (
        <GuideMap key={key} focus={focus} />
      )}
    </Screen>
  );
}
