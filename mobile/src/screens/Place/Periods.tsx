import { addDays, WEEK } from '@periyol/shared/rules/plainDate';
import type { OpeningPeriod } from '@periyol/shared/schemas/place';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Citation } from '../../components/entry/Citation';
import { Text } from '../../components/Text';
import { dotted } from '../../i18n/dotted';
import { useFormat } from '../../i18n/useFormat';
import { useTranslation } from '../../i18n/useTranslation';
import { useStyles } from './styles';

// A leap year that began on a Monday, from which any weekday or day of the year can be named.
const SAMPLE_YEAR = '2024';

export function Periods({ periods, quoted }: { periods: OpeningPeriod[]; quoted?: boolean }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();

  function when({ season, dates, weekdays, lastEntry }: OpeningPeriod): string {
    const span =
      dates && [dates.from, dates.until].map((day) => format.date(`${SAMPLE_YEAR}-${day}`)).join(' – ');
    const days = WEEK.flatMap((day, index) =>
      weekdays?.includes(day) ? format.date(addDays(`${SAMPLE_YEAR}-01-01`, index), 'dayName') : [],
    );
    return dotted(
      span ?? t(`guide.hours.season.${season}`),
      days.length === WEEK.length ? t('guide.hours.daily') : format.list(days),
      lastEntry && t('guide.hours.lastEntry', { time: lastEntry }),
    );
  }

  return periods.map((period, index) => (
    <View key={index} style={[styles.period, quoted && styles.quote]}>
      <Text variant={quoted ? 'body' : 'section'} language="en">{`${period.opens}–${period.closes}`}</Text>
      <Text variant="small" color="secondary">
        {when(period)}
      </Text>
      <Citation quote={period} />
    </View>
  ));
}
