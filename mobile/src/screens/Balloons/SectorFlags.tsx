import {
  decidingPosting,
  isBeforeFive,
  morningFlag,
  type Posting,
} from '@periyol/shared/rules/balloons/balloonFlag';
import { morningHeadline } from '@periyol/shared/rules/balloons/flagHeadline';
import { addDays } from '@periyol/shared/rules/plainDate';
import { SECTOR_REGION_IDS, type Flag, type Sector } from '@periyol/shared/rules/balloons/sectors';
import type { ReactNode } from 'react';
import type { FlagStatus } from '../../balloons/useFlagStatus';
import { useFlagWords } from '../../balloons/useFlagWords';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useListing } from '../../guide/useGuide';
import { useFormat } from '../../i18n/useFormat';
import { useTranslation } from '../../i18n/useTranslation';
import { FlagRow } from './FlagRow';

interface CardProps {
  title: string;
  rows: { sector: Sector; flag: Flag; posting: Posting | undefined }[];
  /** The posting whose times the hero already shows. */
  headlined: Posting | undefined;
  hasOpenGreen?: boolean;
}

function SectorCard({ title, rows, headlined, hasOpenGreen }: CardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useFlagWords();
  const regions = useListing().filter(({ collection }) => collection === 'regions');
  const townsOf = (sector: Sector): string =>
    format.list(
      SECTOR_REGION_IDS[sector].flatMap((id) => regions.find((town) => town.id === id)?.name ?? []),
    );

  const times = rows.map(({ posting }) => posting && words.times(posting));
  const timesDiffer = new Set(times).size > 1;
  const notes = [
    !timesDiffer && times[0] !== (headlined && words.times(headlined)) && times[0],
    hasOpenGreen && t('balloons.greenCaveat'),
  ].filter(Boolean);

  return (
    <Card role="group" aria-label={title} title={title}>
      {rows.map(({ sector, flag }, index) => (
        <FlagRow
          key={sector}
          flag={flag}
          title={t('balloons.sector', { sector })}
          details={[townsOf(sector), timesDiffer && times[index]]}
        />
      ))}
      {notes.length > 0 && (
        <Text variant="small" color="secondary">
          {notes.join('\n')}
        </Text>
      )}
    </Card>
  );
}

/** This morning's flags, under whatever is already posted for a morning that they do not show yet. */
export function SectorFlags({ status }: { status: FlagStatus }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { now, today, sectors, headline, postedFor } = status;
  const ahead = isBeforeFive(now) ? today : addDays(today, 1);

  return (
    <>
      {postedFor(ahead) && (
        <SectorCard
          title={t('balloons.alreadyPosted', { date: format.date(ahead, 'weekday') })}
          headlined={headline.posting}
          rows={sectors.map(({ sector, postings }) => {
            const posting = decidingPosting(postings, ahead);
            return { sector, posting, flag: posting?.flag ?? 'pending' };
          })}
        />
      )}
      <SectorCard
        title={t('balloons.thisMorning')}
        hasOpenGreen={sectors.some((record) => morningHeadline(record).kind === 'permitted')}
        headlined={headline.posting}
        rows={sectors.map((record) => {
          const [flag, posting] = [morningFlag(record), decidingPosting(record.postings, today)];
          return { sector: record.sector, flag, posting: posting?.flag === flag ? posting : undefined };
        })}
      />
    </>
  );
}
