import type { TranslationJob } from '@periyol/shared/schemas/translationJob';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Grid } from '../../components/Grid';
import { RateNote } from '../../components/RateNote';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { useTranslation } from '../../i18n/useTranslation';
import { styles } from './styles';
import type { ChangeJob } from './useExplanations';

interface Props {
  job: TranslationJob;
  showsDishes: boolean;
  changeJob: ChangeJob;
}

export function ResultFooter({ job, showsDishes, changeJob }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isMenu = job.kind === 'menu';
  const scanAgain = (
    <Tile
      pastel="peach"
      title={t('tools.result.again')}
      caption={t('tools.result.againCaption')}
      onPress={() => navigation.navigate('MenuTranslator', undefined, { pop: true })}
    />
  );
  return (
    <View style={styles.stack}>
      {isMenu && (
        <View>
          <RateNote />
          <Text variant="small" color="secondary">
            {t('tools.result.compare')}
          </Text>
        </View>
      )}
      {showsDishes ? (
        <Grid inPairs>
          <Tile
            pastel="sage"
            title={t('tools.result.ask')}
            caption={t('tools.result.askCaption')}
            onPress={() => navigation.navigate('DietCards')}
          />
          {scanAgain}
        </Grid>
      ) : (
        scanAgain
      )}
      {job.dishes.length > 0 && (
        <Button
          kind="plain"
          label={t(isMenu ? 'tools.result.asSign' : 'tools.result.asMenu')}
          onPress={() => changeJob((latest) => ({ ...latest, kind: isMenu ? 'sign' : 'menu' }))}
        />
      )}
    </View>
  );
}
