import type { Localized } from '@periyol/shared/rules/guide/localize';
import type { Place } from '@periyol/shared/schemas/place';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Disclosure } from '../../components/Disclosure';
import { Fact } from '../../components/Fact';
import { ListRow } from '../../components/ListRow';
import { EntryWarnings } from '../../components/Provenance';
import { siteName } from '../../components/SourceLinks';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useLinks } from '../../hooks/useLinks';
import { useFormat } from '../../i18n/useFormat';
import { useTranslation } from '../../i18n/useTranslation';
import { Periods } from './Periods';

type Hours = Localized<Place>['hours'];

function VerifiedHours({ hours }: { hours: Hours }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Tag
        tone="success"
        icon="check"
        label={t('guide.hours.verified', { date: format.date(hours.checkedAt, 'full') })}
      />
      <EntryWarnings entry={{ verifiedAt: hours.checkedAt }} />
      <Periods periods={hours.periods} />
      {hours.note && <Text color="secondary">{hours.note}</Text>}
    </>
  );
}

/** Never shown as the hours: an official source is quoted under the warning, and the rest is a tap away. */
function DoubtfulHours({ hours }: { hours: Hours }): ReactNode {
  const { t } = useTranslation();
  const official = hours.periods.filter((period) => period.official);
  const hearsay = hours.periods.filter((period) => !period.official);
  return (
    <>
      <Tag icon="alert-outline" label={t('guide.hours.unverified')} />
      {official.length > 0 && (
        <Text variant="small" color="secondary">
          {t('guide.hours.lastPublished')}
        </Text>
      )}
      <Periods periods={official} quoted />
      {hours.status === 'unverified' && (hearsay.length > 0 || hours.note) && (
        <Disclosure title={t('guide.hours.otherSources')}>
          <Periods periods={hearsay} quoted />
          {hours.note && <Text color="secondary">{hours.note}</Text>}
        </Disclosure>
      )}
    </>
  );
}

export function HoursCard({
  place: { hours, officialUrl, visitMinutes },
}: {
  place: Localized<Place>;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const links = useLinks();
  return (
    <Card role="group" aria-label={t('guide.hours.title')} title={t('guide.hours.title')}>
      {hours.status === 'verified' ? <VerifiedHours hours={hours} /> : <DoubtfulHours hours={hours} />}
      {officialUrl && (
        <ListRow
          role="link"
          title={t('guide.officialPage')}
          caption={siteName(officialUrl)}
          endIcon="open-in-new"
          onPress={() => links.open(officialUrl)}
        />
      )}
      {!officialUrl && hours.status !== 'verified' && (
        <Text variant="small" color="secondary">
          {t('guide.hours.noOfficialPage')}
        </Text>
      )}
      <Fact icon="clock-outline" label={t('guide.visitEstimate')} value={format.duration(visitMinutes)} />
    </Card>
  );
}
