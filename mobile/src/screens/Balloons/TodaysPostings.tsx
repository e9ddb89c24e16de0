import { istanbulDate } from '@periyol/shared/rules/istanbulTime';
import { postingLog } from '@periyol/shared/rules/balloons/postingLog';
import { SECTORS } from '@periyol/shared/rules/balloons/sectors';
import type { ReactNode } from 'react';
import type { FlagStatus } from '../../balloons/useFlagStatus';
import { useFlagWords } from '../../balloons/useFlagWords';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { useTranslation } from '../../i18n/useTranslation';
import { FlagRow } from './FlagRow';

export function TodaysPostings({ status }: { status: FlagStatus }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useFlagWords();
  const log = postingLog(status.sectors, status.today);

  return (
    <Card title={t('balloons.todaysPostings')}>
      {log.length === 0 && <Text color="secondary">{t('balloons.noPostings')}</Text>}
      {log.map(({ posting, sectors, decidesMorning }, index) => {
        const date = istanbulDate(posting.validFrom);
        const names = sectors.map((sector) => t('balloons.sector', { sector }));
        return (
          <FlagRow
            key={index}
            flag={posting.flag}
            title={sectors.length === SECTORS.length ? t('balloons.allSectors') : format.list(names)}
            details={[
              date > status.today && t('balloons.alreadyPosted', { date: format.date(date, 'weekday') }),
              words.times(posting),
              !decidesMorning && t('balloons.closesDay'),
            ]}
          />
        );
      })}
    </Card>
  );
}
