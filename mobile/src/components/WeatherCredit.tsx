import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLinks } from '../hooks/useLinks';
import { useTranslation } from '../i18n/useTranslation';
import { TARGET } from '../theme/tokens';
import { Cluster } from './Cluster';
import { Tap } from './Tap';
import { Text } from './Text';

/** Open-Meteo's licence asks for both links wherever its data is shown. */
export function WeatherCredit(): ReactNode {
  const { t } = useTranslation();
  const { open } = useLinks();
  const links = {
    'https://open-meteo.com/': t('weather.credit'),
    'https://creativecommons.org/licenses/by/4.0/': 'CC BY 4.0',
  };
  return (
    <Cluster style={styles.links}>
      {Object.entries(links).map(([url, label]) => (
        <Tap key={url} role="link" onPress={() => open(url)} style={styles.link}>
          <Text variant="small" color="secondary" style={styles.label}>
            {label}
          </Text>
        </Tap>
      ))}
    </Cluster>
  );
}

const styles = StyleSheet.create({
  links: { rowGap: 0, columnGap: 12, marginVertical: -10 },
  link: { minHeight: TARGET, maxWidth: '100%', justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
