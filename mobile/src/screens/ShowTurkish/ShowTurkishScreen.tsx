import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useSpeak } from '../../hooks/useSpeak';
import { scaleType, useTabletScale } from '../../hooks/useTabletScale';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import { TYPE_SCALE } from '../../theme/tokens';
import { useStyles } from './styles';

const LONG_TEXT = 70;

/** Turkish in large type, to hold up to someone. */
export function ShowTurkishScreen({ route }: ScreenProps<'ShowTurkish'>): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const speak = useSpeak();
  const scale = useTabletScale();
  const { turkish, meaning, pronunciation, title = t('common.showThis') } = route.params;
  const variant = turkish.length > LONG_TEXT ? 'hero' : 'display';
  return (
    <Screen title={title}>
      <View style={styles.placard}>
        <Text
          variant={variant}
          align="center"
          language="tr"
          maxFontSizeMultiplier={1.2}
          style={scaleType(TYPE_SCALE[variant], scale)}
        >
          {turkish}
        </Text>
      </View>
      {meaning !== undefined && meaning !== turkish && (
        <Text variant="section" align="center">
          {meaning}
        </Text>
      )}
      {pronunciation !== undefined && (
        <Text variant="prose" color="secondary" align="center" language="en">
          {pronunciation}
        </Text>
      )}
      <Button
        large
        kind="primary"
        icon="volume-high"
        label={t('common.listen')}
        onPress={() => speak(turkish)}
      />
      <Text variant="small" color="secondary" align="center">
        {t('common.silentHint')}
      </Text>
    </Screen>
  );
}
