import { LANGUAGE_NAMES, type Language } from '@periyol/shared/rules/languages';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Tap, type TapProps } from '../../components/Tap';
import { Text } from '../../components/Text';
import { useHaptics } from '../../hooks/useHaptics';
import { useTranslation } from '../../i18n/useTranslation';
import { useTheme } from '../../theme/useTheme';
import { SPEAKER_PASTELS, useStyles, type Speaker } from './styles';

interface Props {
  speaker: Speaker;
  language: Language;
  /** Without a microphone the whole card opens the keyboard. */
  canListen: boolean;
  isListening: boolean;
  disabled: boolean;
  onStart: () => void;
  onStop: () => void;
  onType: () => void;
}

export function TalkButton({
  speaker,
  language,
  canListen,
  isListening,
  disabled,
  onStart,
  onStop,
  onType,
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const haptic = useHaptics();
  const name = LANGUAGE_NAMES[language];

  const start = (): void => {
    haptic('tick');
    onStart();
  };
  const holding: TapProps = {
    onPressIn: start,
    onPressOut: onStop,
    pressRetentionOffset: 120,
    // A screen reader cannot hold, so its double tap starts and stops.
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: isListening ? onStop : start,
    onAccessibilityTap: isListening ? onStop : start,
  };
  const holdLabel = t(isListening ? 'tools.voice.release' : 'tools.voice.hold');

  return (
    <View style={styles.speaker}>
      <Tap
        {...(canListen ? holding : { onPress: onType })}
        disabled={disabled && !isListening}
        style={[
          styles.talk,
          { backgroundColor: colors[SPEAKER_PASTELS[speaker]] },
          isListening && styles.talking,
        ]}
      >
        <View style={[styles.disc, isListening && styles.liveDisc]}>
          <Icon
            name={canListen ? 'microphone' : 'keyboard-outline'}
            size={30}
            color={isListening ? 'onAccent' : 'accent'}
          />
        </View>
        <Text variant="tile" align="center" language={language}>
          {name}
        </Text>
        <Text variant="small" color="secondary" align="center">
          {canListen ? holdLabel : t('tools.voice.tapToType')}
        </Text>
      </Tap>
      {canListen && (
        <Button
          kind="plain"
          label={t('tools.typeInstead')}
          aria-label={`${t('tools.typeInstead')}, ${name}`}
          disabled={disabled}
          onPress={onType}
        />
      )}
    </View>
  );
}
