import { addDays, type PlainDate } from '@periyol/shared/rules/plainDate';
import { skyOf } from '@periyol/shared/rules/balloons/sky';
import type { Weather } from '@periyol/shared/schemas/weather';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { dotted } from '../../i18n/dotted';
import { useFormat } from '../../i18n/useFormat';
import { useMeasure } from '../../i18n/useMeasure';
import { useTranslation } from '../../i18n/useTranslation';
import { SkyIcon } from './SkyIcon';
import { useStyles } from './styles';

export function ForecastDay({ day, today }: { day: Weather['days'][number]; today: PlainDate }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const measure = useMeasure();
  const sky = skyOf(day.code);
  const names = { [today]: t('weather.today'), [addDays(today, 1)]: t('balloons.tomorrow') };
  const [low, high] = [measure(day.lowC, 'celsius'), measure(day.highC, 'celsius')];
  const details = dotted(
    sky && t(`weather.sky.${sky}`),
    Boolean(day.rainMm) && measure(day.rainMm, 'mm'),
    day.windKmh !== null && `${t('weather.wind')} ${measure(day.windKmh, 'kmh')}`,
  );

  return (
    <View style={[styles.row, styles.day]}>
      <SkyIcon sky={sky} size={30} />
      <View accessible style={styles.words}>
        <Text variant="label">{names[day.date] ?? format.date(day.date, 'weekday')}</Text>
        <Text variant="small" color="secondary">
          {details}
        </Text>
      </View>
      <View accessible role="img" aria-label={t('weather.range', { low, high })}>
        <Text variant="tile" align="end" language="en">
          {high}
        </Text>
        <Text variant="small" color="secondary" align="end" language="en">
          {low}
        </Text>
      </View>
    </View>
  );
}
