import { istanbulTime } from '@periyol/shared/rules/istanbulTime';
import { riskLevel } from '@periyol/shared/rules/balloons/outlook';
import type { PlainDate } from '@periyol/shared/rules/plainDate';
import { sunTimes } from '@periyol/shared/rules/sun';
import type { FlightOutlook } from '@periyol/shared/schemas/balloons';
import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Cluster } from '../../components/Cluster';
import { Fact } from '../../components/Fact';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { WeatherCredit } from '../../components/WeatherCredit';
import { useMeasure } from '../../i18n/useMeasure';
import { useMoment } from '../../i18n/useMoment';
import { useTranslation } from '../../i18n/useTranslation';
import { useStyles } from './styles';

function Columns({ children }: { children: ReactNode }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const cell = { width: width / fontScale < 375 ? '50%' : '33.33%', paddingEnd: 2 } as const;
  return (
    <View style={useStyles().columns}>
      {Children.map(children, (fact) => (
        <View style={cell}>{fact}</View>
      ))}
    </View>
  );
}

export function OutlookFacts({ date, outlook }: { date: PlainDate; outlook?: FlightOutlook }): ReactNode {
  const { t } = useTranslation();
  const measure = useMeasure();
  const moment = useMoment();
  const sunrise = (
    <Fact
      icon="weather-sunset-up"
      label={t('balloons.outlook.sunrise')}
      value={istanbulTime(sunTimes(date).sunrise)}
    />
  );
  if (!outlook) {
    return (
      <>
        {sunrise}
        <Text color="secondary">{t('balloons.outlook.none')}</Text>
      </>
    );
  }

  const { windKmh, gustKmh, rainMm, mistRisk, lowCloudRisk, warnings, fetchedAt } = outlook;
  return (
    <>
      {warnings.length > 0 && (
        <Cluster>
          {warnings.map((warning) => (
            <Tag
              key={warning}
              icon="alert-outline"
              label={t(warning === 'gusts' ? 'balloons.outlook.strongGusts' : `weather.sky.${warning}`)}
            />
          ))}
        </Cluster>
      )}
      <Columns>
        {sunrise}
        <Fact icon="weather-windy" label={t('weather.wind')} value={measure(windKmh, 'kmh')} />
        <Fact icon="windsock" label={t('balloons.outlook.gusts')} value={measure(gustKmh, 'kmh')} />
        <Fact icon="weather-rainy" label={t('weather.rain')} value={measure(rainMm, 'mm')} />
        <Fact
          icon="weather-fog"
          label={t('balloons.outlook.mist')}
          value={t(mistRisk === null ? 'common.notKnown' : `balloons.outlook.risk.${riskLevel(mistRisk)}`)}
        />
        <Fact
          icon="cloud-outline"
          label={t('balloons.outlook.lowCloud')}
          value={measure(lowCloudRisk === null ? null : lowCloudRisk * 100, 'percent')}
        />
      </Columns>
      <Text variant="small" color="secondary">
        {t('balloons.outlook.asOf', { time: moment(new Date(fetchedAt)) })}
      </Text>
      <WeatherCredit />
    </>
  );
}
