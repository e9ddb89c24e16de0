import type { Picture } from '@periyol/shared/schemas/basics';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EntryGone, EntryPage } from '../../components/entry/EntryPage';
import { FeeDetails } from '../../components/entry/FeeDetails';
import { GoodToKnow } from '../../components/entry/GoodToKnow';
import { RelatedEntries } from '../../components/entry/RelatedEntries';
import { Fact } from '../../components/Fact';
import { Text } from '../../components/Text';
import { useGuide } from '../../guide/useGuide';
import { useLinks } from '../../hooks/useLinks';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/types';

const TICKETS: Picture = { kind: 'illustration', id: 'museum-pass' };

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
    <EntryPage
      title={t('guide.pass.title')}
      eyebrow={[t('explore.list.museums')]}
      entry={{ ...pass, picture: TICKETS }}
    >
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
    </EntryPage>
  );
}
