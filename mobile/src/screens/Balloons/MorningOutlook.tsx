import { comingMorning } from '@periyol/shared/rules/balloons/balloonFlag';
import { addDays, type PlainDate } from '@periyol/shared/rules/plainDate';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { OnlineNotice } from '../../api/OnlineNotice';
import type { FlagStatus } from '../../balloons/useFlagStatus';
import type { Outlooks } from '../../balloons/useOutlooks';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/Chip';
import { FlagPill } from '../../components/FlagPill';
import { Heading } from '../../components/Heading';
import { Notice } from '../../components/Notice';
import { OutlookPill } from '../../components/OutlookPill';
import { Tag } from '../../components/Tag';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { useTranslation } from '../../i18n/useTranslation';
import { OutlookFacts } from './OutlookFacts';
import { useStyles } from './styles';

const MORNINGS_AHEAD = 5;

export function MorningOutlook({ status, outlooks }: { status: FlagStatus; outlooks: Outlooks }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const [picked, setPicked] = useState<PlainDate>();
  const { outlookFor, query } = outlooks;

  const first = comingMorning(status.now);
  const dates = Array.from({ length: MORNINGS_AHEAD }, (_, day) => addDays(first, day)).filter(outlookFor);
  const shown = dates.find((date) => date === picked) ?? first;
  const officialPill = (date: PlainDate): ReactNode => {
    const posted = date > status.today && status.postedFor(date);
    return posted && <FlagPill flag={posted} />;
  };
  const names = {
    [status.today]: t('balloons.thisMorning'),
    [addDays(status.today, 1)]: t('balloons.tomorrow'),
  };

  return (
    <>
      <Heading
        title={t('balloons.outlook.title')}
        aside={<Tag label={t('balloons.outlook.notOfficial')} />}
      />
      {!status.query.problem && (
        <OnlineNotice problem={query.problem} fetchedAt={query.fetchedAt} onRetry={query.refresh} />
      )}
      {dates.length > 0 && (
        <ChipGroup scroll label={t('balloons.outlook.title')}>
          {dates.map((date) => (
            <Tap
              key={date}
              role="radio"
              aria-checked={date === shown}
              onPress={() => setPicked(date)}
              style={[styles.morning, date === shown && styles.chosenMorning]}
            >
              <Text variant="label">{names[date] ?? format.date(date, 'weekday')}</Text>
              <View style={styles.pills}>
                {officialPill(date)}
                <OutlookPill outlook={outlookFor(date)} />
              </View>
            </Tap>
          ))}
        </ChipGroup>
      )}
      <Card title={dates.length === 0 ? names[shown] : undefined}>
        <OutlookFacts date={shown} outlook={outlookFor(shown)} />
      </Card>
      <Notice title={t('balloons.outlook.banner')} detail={t('balloons.outlook.bannerDetail')} />
    </>
  );
}
