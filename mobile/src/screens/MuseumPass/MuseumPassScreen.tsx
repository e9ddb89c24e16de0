import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EntryGone } from '../../components/entry/EntryPage';
import { FeeDetails } from '../../components/entry/FeeDetails';
import { GoodToKnow } from '../../components/entry/GoodToKnow';
import { RelatedEntries } from '../../components/entry/RelatedEntries';
import { Fact } from '../../components/Fact';
import { EntryWarnings, Provenance } from '../../components/Provenance';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useGuide } from '../../guide/useGuide';
import { useLinks } from '../../hooks/useLinks';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/types';

export function MuseumPassScreen({ route }: ScreenProps<'MuseumPass'>): ReactNode {
  const { t } = useTranslation();
  const links = useLinks();
  const { passes, places } = useGuide();
  const pass = passes.find(({ id }) => id === route.params.id);
  if (!pass) return <EntryGone />;
  const { officialUrl } = pass;
  const validity = (
    <Fact
      icon="calendar-range"
      label={t('guide.pass.validity')}
      value={t('guide.pass.days', { count: pass.validityDays })}
    />
  );
  return (
    <Screen title={t('guide.pass.title')}>
      <Text role="heading" aria-level={2} variant="title">
        {pass.names}
      </Text>
      <EntryWarnings entry={pass} />
      <Text variant="prose">{pass.description}</Text>
      <FeeDetails title={t('guide.pass.title')} fee={pass.price} fact={validity} />
      {officialUrl && (
        <Button
          role="link"
          icon="open-in-new"
          label={t('guide.officialPage')}
          onPress={() => links.open(officialUrl)}
        />
      )}
      <GoodToKnow notes={pass.notes} />
      <RelatedEntries
        title={t('guide.pass.yes')}
        entries={{ places: places.filter(({ museumPass }) => museumPass === 'yes') }}
      />
      <RelatedEntries
        title={t('guide.pass.reportedPlaces')}
        entries={{ places: places.filter((place) => place.museumPass === 'unknown' && place.passReported) }}
      />
      <Provenance entry={pass} />
    </Screen>
  );
}
