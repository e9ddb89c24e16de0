import { istanbulDate, istanbulTime } from '@periyol/shared/rules/istanbulTime';
import { MINUTE_MS } from '@periyol/shared/rules/plainDate';
import { sunTimes } from '@periyol/shared/rules/sun';
import { MAIN_AREA } from '@periyol/shared/schemas/weather';
import { useState, type ReactNode } from 'react';
import { OnlineNotice } from '../../api/OnlineNotice';
import { useOnlineQuery } from '../../api/useOnlineQuery';
import { usePullToRefresh } from '../../api/usePullToRefresh';
import { Card } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { Cluster } from '../../components/Cluster';
import { Fact } from '../../components/Fact';
import { Screen } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import { WeatherCredit } from '../../components/WeatherCredit';
import { useGuide } from '../../guide/useGuide';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../i18n/useTranslation';
import { CurrentWeather } from './CurrentWeather';
import { ForecastDay } from './ForecastDay';

export function WeatherScreen(): ReactNode {
  const { t } = useTranslation();
  const { regions } = useGuide();
  const [area, setArea] = useState(MAIN_AREA);
  const today = istanbulDate(useNow(MINUTE_MS));
  const { data: weather, ...query } = useOnlineQuery({
    key: ['weather', area],
    load: (api) => api.weather.inArea(area),
    keepAs: `weather.${area}`,
    refreshMs: 10 * MINUTE_MS,
  });
  const region = regions.find(({ id }) => id === area);
  const { sunrise, sunset } = sunTimes(today, region);
  const days = weather?.days.filter(({ date }) => date >= today) ?? [];

  return (
    <Screen title={t('weather.title')} refreshControl={usePullToRefresh(query.refresh)}>
      <ChipGroup scroll label={t('weather.area')}>
        {regions.map(({ id, names }) => (
          <Chip key={id} label={names} chosen={id === area} onPress={() => setArea(id)} />
        ))}
      </ChipGroup>
      <OnlineNotice
        problem={query.problem}
        fetchedAt={weather && new Date(weather.fetchedAt)}
        onRetry={query.refresh}
      />
      {query.isLoading && <Spinner />}
      {weather && <CurrentWeather weather={weather} areaName={region?.names ?? ''} />}
      {days.length > 0 && (
        <Card title={t('weather.forecast')}>
          {days.map((day) => (
            <ForecastDay key={day.date} day={day} today={today} />
          ))}
        </Card>
      )}
      <Card>
        <Cluster>
          <Fact
            icon="weather-sunset-up"
            label={t('balloons.outlook.sunrise')}
            value={istanbulTime(sunrise)}
          />
          <Fact icon="weather-sunset-down" label={t('weather.sunset')} value={istanbulTime(sunset)} />
        </Cluster>
      </Card>
      {weather && <WeatherCredit />}
    </Screen>
  );
}
