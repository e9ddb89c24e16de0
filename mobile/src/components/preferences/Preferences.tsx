import { LANGUAGE_NAMES } from '@periyol/shared/rules/languages';
import type { ReactNode } from 'react';
import { OFFERED_LANGUAGES } from '../../i18n/offeredLanguages';
import { useTranslation } from '../../i18n/useTranslation';
import { settingsStore, THEME_CHOICES, useChangeSettings } from '../../stores/settings';
import { useStored } from '../../stores/useStored';
import { Card } from '../Card';
import { Chip, ChipGroup } from '../Chip';
import { Text } from '../Text';
import { CurrencyCard } from './CurrencyCard';

const THEME_ICONS = { system: 'cellphone', light: 'white-balance-sunny', dark: 'weather-night' } as const;

/** Language, theme and currency, for First run and Settings. Each choice takes effect at once. */
export function Preferences(): ReactNode {
  const { t } = useTranslation();
  const settings = useStored(settingsStore);
  const change = useChangeSettings();
  return (
    <>
      <Card title={t('settings.language')}>
        <ChipGroup label={t('settings.language')}>
          {OFFERED_LANGUAGES.map((lang) => (
            <Chip
              key={lang}
              label={LANGUAGE_NAMES[lang]}
              language={lang}
              chosen={lang === settings.lang}
              onPress={() => change({ lang })}
            />
          ))}
        </ChipGroup>
        <Text variant="small" color="secondary">
          {t('settings.modelTranslated')}
        </Text>
      </Card>
      <Card title={t('settings.theme.title')}>
        <ChipGroup label={t('settings.theme.title')}>
          {THEME_CHOICES.map((theme) => (
            <Chip
              key={theme}
              icon={THEME_ICONS[theme]}
              label={t(`settings.theme.${theme}`)}
              chosen={theme === settings.theme}
              onPress={() => change({ theme })}
            />
          ))}
        </ChipGroup>
      </Card>
      <CurrencyCard />
    </>
  );
}
