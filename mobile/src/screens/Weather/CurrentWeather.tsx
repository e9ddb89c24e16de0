import { istanbulDate } from '@periyol/shared/rules/istanbulTime';
import { skyOf } from '@periyol/shared/rules/balloons/sky';
import { sunTimes } from '@periyol/shared/rules/sun';
import type { Weather } from '@periyol/shared/schemas/weather';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Cluster } from '../../components/Cluster';
import { Fact } from '../../components/Fact';
import { Text } from '../../components/Text';
import { useMeasure } from '../../i18n/useMeasure';
import { useMoment } from '../../i18n/useMoment';
import { useTranslation } from '../../i18n/useTranslation';
import { SkyIcon } from './SkyIcon';
import { useStyles } from './styles';

/** Titled with its own time, not "now", since it may be the last value before an outage. */
export function CurrentWeather({ weather, areaName }: { weather: Weather; areaName: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const measure = useMeasure();
  const moment = useMoment();
  const { code, temperatureC, feelsLikeC, windKmh, humidityPercent } = weather.current;
  const at = new Date(weather.fetchedAt);
  const { sunrise, sunset } = sunTimes(istanbulDate(at));
  const isNight = at < sunrise || at > sunset;
  const sky = skyOf(code);

  return (
    <View style={[styles.current, isNight && styles.night]}>
      <Text role="heading" aria-level={2} variant="row">
        {t('weather.at', { area: areaName, time: moment(at) })}
      </Text>
      <View style={styles.row}>
        <View style={styles.words}>
          <Text variant="display" language="en">
            {measure(temperatureC, 'celsius')}
          </Text>
          {sky && <Text variant="prose">{t(`weather.sky.${sky}`)}</Text>}
        </View>
        <SkyIcon sky={sky} size={76} isNight={isNight} />
      </View>
      <Cluster>
        <Fact icon="thermometer" label={t('weather.feelsLike')} value={measure(feelsLikeC, 'celsius')} />
        <Fact icon="weather-windy" label={t('weather.wind')} value={measure(windKmh, 'kmh')} />
        <Fact
          icon="water-outline"
          label={t('weather.humidity')}
          value={measure(humidityPercent, 'percent')}
        />
      </Cluster>
    </View>
  );
}
