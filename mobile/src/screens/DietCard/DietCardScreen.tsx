import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { useGuide } from '../../guide/useGuide';
import { useSpeak } from '../../hooks/useSpeak';
import { useLanguage } from '../../i18n/useLanguage';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import { useStyles } from './styles';

// None is green or red: the card passes on what the waiter said, and clears no dish.
const ANSWERS = [
  ['yes', 'Evet', 'figure'],
  ['no', 'Hayır', 'figure'],
  ['unsure', 'Emin değilim', 'tile'],
] as const;

export function DietCardScreen({ route }: ScreenProps<'DietCard'>): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const speak = useSpeak();
  const readsTurkish = useLanguage() === 'tr';
  const card = useGuide().dietCards.find(({ id }) => id === route.params.id);
  const [given, setGiven] = useState<string>();
  if (!card) {
    return (
      <Screen title={t('tools.diet.title')}>
        <EmptyState icon="leaf" message={t('guide.gone')} />
      </Screen>
    );
  }

  const answers = (
    <View role="radiogroup" aria-label={card.question} style={styles.answers}>
      {ANSWERS.map(([answer, turkish, variant]) => (
        <Tap
          key={answer}
          role="radio"
          aria-checked={answer === given}
          onPress={() => setGiven(answer === given ? undefined : answer)}
          style={[styles.answer, answer === given && styles.given]}
        >
          <Text
            variant={variant}
            color={answer === given ? 'onAccent' : 'text'}
            align="center"
            language="tr"
            maxFontSizeMultiplier={1.2}
          >
            {turkish}
          </Text>
          {!readsTurkish && (
            <Text variant="small" color={answer === given ? 'onAccent' : 'secondary'} align="center">
              {t(`tools.diet.${answer}`)}
            </Text>
          )}
        </Tap>
      ))}
    </View>
  );

  // A bare "no" could be taken for "not for you", so an answer brings its question with it.
  const footer = (
    <>
      {given !== undefined && !readsTurkish && (
        <Text variant="label" align="center">
          {card.question}
        </Text>
      )}
      {answers}
    </>
  );

  return (
    <Screen title={card.title} footer={footer}>
      <View style={styles.placard}>
        <Text variant="row" language="tr" maxFontSizeMultiplier={1.4} style={styles.statement}>
          {card.statementTurkish}
        </Text>
        <Text variant="figure" language="tr" maxFontSizeMultiplier={1.4} style={styles.question}>
          {card.questionTurkish}
        </Text>
      </View>
      <Button
        icon="volume-high"
        label={t('common.listen')}
        onPress={() => speak(`${card.statementTurkish} ${card.questionTurkish}`)}
      />
      {!readsTurkish && (
        <Card title={t('tools.diet.says')}>
          <Text color="secondary">{card.statement}</Text>
          <Text variant="label">{card.question}</Text>
        </Card>
      )}
      <Notice title={t('tools.diet.caution')} />
    </Screen>
  );
}
