import type { ReactNode } from 'react';
import { Bullets } from '../../components/Bullets';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { WelcomeHero } from '../../components/WelcomeHero';
import { useLinks } from '../../hooks/useLinks';
import { useTranslation } from '../../i18n/useTranslation';

const CREDITS = [
  {
    use: 'map',
    holder: '© OpenStreetMap contributors · ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { use: 'towns', holder: 'GeoNames · CC BY 4.0', url: 'https://www.geonames.org/' },
  { use: 'weather', holder: 'Open-Meteo · CC BY 4.0', url: 'https://open-meteo.com/en/licence' },
  { use: 'typeface', holder: 'Inter · SIL OFL 1.1', url: 'https://rsms.me/inter/' },
  { use: 'icons', holder: 'Material Design Icons · Apache 2.0', url: 'https://pictogrammers.com/' },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const links = useLinks();
  return (
    <Screen title={t('settings.about.title')} hero={<WelcomeHero />}>
      <Text variant="prose">{t('settings.about.name')}</Text>
      <Card title={t('settings.about.factsTitle')}>
        <Bullets
          items={[t('settings.about.facts'), t('settings.modelTranslated'), t('settings.about.pictures')]}
        />
      </Card>
      <Card title={t('settings.about.credits')}>
        {CREDITS.map(({ use, holder, url }) => (
          <ListRow
            key={use}
            role="link"
            title={t(`settings.about.credit.${use}`)}
            caption={holder}
            endIcon="open-in-new"
            onPress={() => links.open(url)}
          />
        ))}
      </Card>
    </Screen>
  );
}
