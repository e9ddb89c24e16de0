import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useHomeRate } from '../../api/useHomeRate';
import { useIsOnline } from '../../api/useIsOnline';
import { DAWN_BALLOONS } from '../../components/Cover';
import { Grid } from '../../components/Grid';
import { Heading } from '../../components/Heading';
import { LargeCard } from '../../components/LargeCard';
import { Screen } from '../../components/Screen';
import { Tile } from '../../components/Tile';
import { useListing } from '../../guide/useGuide';
import { useTranslation } from '../../i18n/useTranslation';
import { useSetting } from '../../stores/settings';

const TOOLS = {
  voice: { screen: 'VoiceTranslator', icon: 'microphone-outline', pastel: 'sky', online: true },
  text: { screen: 'TextTranslator', icon: 'translate', pastel: 'lilac', online: true },
  phrases: { screen: 'Phrases', icon: 'message-text-outline', pastel: 'rose', online: false },
  diet: { screen: 'DietCards', icon: 'leaf', pastel: 'sage', online: false },
  weather: { screen: 'Weather', icon: 'weather-partly-cloudy', pastel: 'sky', online: true },
  converter: { screen: 'Converter', icon: 'cash-multiple', pastel: 'apricot', online: false },
  ai: { screen: 'AiGuide', icon: 'creation-outline', pastel: 'lilac', online: true },
  history: { screen: 'TranslationHistory', icon: 'history', pastel: 'rose', online: false },
} as const;

export function ToolsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const offersAi = useSetting('aiAgeConfirmed') !== false;
  const dish = useListing().find(({ collection }) => collection === 'food');
  // Fetched while there is a signal, for a menu that is read where there is none.
  useHomeRate();

  const tile = (name: keyof typeof TOOLS): ReactNode => {
    const { screen, online, ...look } = TOOLS[name];
    return (
      <Tile
        {...look}
        title={t(`tools.${name}.title`)}
        caption={online && !isOnline ? t('online.needsInternet') : t(`tools.${name}.caption`)}
        onPress={() => navigation.navigate(screen)}
      />
    );
  };

  return (
    <Screen title={t('common.tabs.Tools')} blocksInView={4}>
      <LargeCard
        title={t('tools.menu.title')}
        status={t('tools.worksOffline')}
        statusColor="success"
        lines={[t('tools.menu.caption')]}
        pastel="peach"
        picture={dish?.picture ?? DAWN_BALLOONS}
        onPress={() => navigation.navigate('MenuTranslator')}
      />
      <Heading title={t('tools.beUnderstood')} />
      <Grid inPairs>
        {tile('voice')}
        {tile('text')}
        {tile('phrases')}
        {tile('diet')}
      </Grid>
      <Heading title={t('tools.findOut')} />
      <Grid inPairs>
        {tile('weather')}
        {tile('converter')}
        {offersAi && tile('ai')}
        {tile('history')}
      </Grid>
    </Screen>
  );
}
