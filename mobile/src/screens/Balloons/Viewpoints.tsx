import { comingMorning } from '@periyol/shared/rules/balloons/balloonFlag';
import { istanbulTime } from '@periyol/shared/rules/istanbulTime';
import { MINUTE_MS } from '@periyol/shared/rules/plainDate';
import { sunTimes } from '@periyol/shared/rules/sun';
import type { ReactNode } from 'react';
import type { FlagStatus } from '../../balloons/useFlagStatus';
import { EntryTile } from '../../components/EntryTile';
import { FlagPill } from '../../components/FlagPill';
import { Grid } from '../../components/Grid';
import { Heading } from '../../components/Heading';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useListing } from '../../guide/useGuide';
import { useTranslation } from '../../i18n/useTranslation';

export function Viewpoints({ status }: { status: FlagStatus }): ReactNode {
  const { t } = useTranslation();
  const viewpoints = useListing().filter(({ group }) => group === 'viewpoint');
  const morning = comingMorning(status.now);
  const time = istanbulTime(new Date(sunTimes(morning).sunrise.getTime() - 30 * MINUTE_MS));

  return (
    <>
      <Heading
        title={t('balloons.watch')}
        aside={
          status.postedFor(morning) === 'red' ? (
            <FlagPill flag="red" />
          ) : (
            <Tag tone="accent" icon="clock-outline" label={t('balloons.beThere', { time })} />
          )
        }
      />
      <Text color="secondary">{t('balloons.watchWhy')}</Text>
      <Grid>
        {viewpoints.map((entry) => (
          <EntryTile key={entry.id} entry={entry} />
        ))}
      </Grid>
    </>
  );
}
