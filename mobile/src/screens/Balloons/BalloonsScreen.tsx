import { OFFICIAL_FLAG_PAGE } from '@periyol/shared/rules/balloons/sectors';
import type { Picture } from '@periyol/shared/schemas/basics';
import type { ReactNode } from 'react';
import { AlertSettings } from '../../alerts/AlertSettings';
import { OnlineNotice } from '../../api/OnlineNotice';
import { usePullToRefresh } from '../../api/usePullToRefresh';
import { useFlagStatus } from '../../balloons/useFlagStatus';
import { useFlagWords } from '../../balloons/useFlagWords';
import { useOutlooks } from '../../balloons/useOutlooks';
import { Card } from '../../components/Card';
import { DAWN_BALLOONS } from '../../components/Cover';
import { Heading } from '../../components/Heading';
import { Hero } from '../../components/Hero';
import { ListRow } from '../../components/ListRow';
import { useLinks } from '../../hooks/useLinks';
import { useFormat } from '../../i18n/useFormat';
import { Screen } from '../../components/Screen';
import { useTranslation } from '../../i18n/useTranslation';
import { Boundary } from '../../loading/Boundary';
import { BookedMornings } from './BookedMornings';
import { MorningOutlook } from './MorningOutlook';
import { PastMornings } from './PastMornings';
import { SectorFlags } from './SectorFlags';
import { TodaysPostings } from './TodaysPostings';
import { Viewpoints } from './Viewpoints';

const EMPTY_SKY: Picture = { kind: 'illustration', id: 'dawn-empty-sky' };

export function BalloonsScreen(): ReactNode {
  const { t } = useTranslation();
  const links = useLinks();
  const words = useFlagWords();
  const status = useFlagStatus();
  const outlooks = useOutlooks();
  const refresh = (): Promise<unknown> => Promise.all([status.query.refresh(), outlooks.query.refresh()]);
  const { posting } = status.headline;
  const date = useFormat().date(status.today, 'long');

  return (
    <Screen
      title={t('common.tabs.Balloons')}
      blocksInView={3}
      refreshControl={usePullToRefresh(refresh)}
      hero={
        <Hero
          picture={posting && posting.flag !== 'green' ? EMPTY_SKY : DAWN_BALLOONS}
          minHeight={210}
          eyebrow={posting ? t('balloons.official', { date }) : date}
          title={words.title(status)}
          caption={words.caption(status) || undefined}
        />
      }
    >
      <OnlineNotice problem={status.query.problem} fetchedAt={status.query.fetchedAt} onRetry={refresh} />
      <SectorFlags status={status} />
      <Boundary>
        <BookedMornings />
      </Boundary>
      <MorningOutlook status={status} outlooks={outlooks} />
      <Viewpoints status={status} />
      <Heading title={t('balloons.record')} />
      {status.query.data && <TodaysPostings status={status} />}
      <PastMornings sectors={status.query.data ?? []} />
      <Card>
        <ListRow
          role="link"
          icon="web"
          endIcon="open-in-new"
          title={t('balloons.officialPage')}
          caption={t('balloons.officialPageNote')}
          onPress={() => links.open(OFFICIAL_FLAG_PAGE)}
        />
      </Card>
      <AlertSettings />
    </Screen>
  );
}
