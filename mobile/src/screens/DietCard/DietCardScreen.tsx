import { writingDirection } from '@periyol/shared/rules/languages';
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
import { scaleType, useTabletScale } from '../../hooks/useTabletScale';
import { useLanguage } from '../../i18n/useLanguage';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import { TYPE_SCALE } from '../../theme/tokens';
import { useStyles } from './styles';

const STATEMENT_TYPE = { fontSize: 20, lineHeight: 28 };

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
  const scale = useTabletScale();
  const language = useLanguage();
  const readsTurkish = language === 'tr';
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

  // The waiter reads from the left, whichever way the app runs.
  const align = writingDirection(language) === 'rtl' ? 'end' : 'start';
  const forWaiter = { language: 'tr', align, maxFontSizeMultiplier: 1.4 } as const;
  return (
    <Screen title={card.title} footer={footer}>
      <View style={styles.placard}>
        <Text {...forWaiter} variant="row" style={[styles.statement, scaleType(STATEMENT_TYPE, scale)]}>
          {card.statementTurkish}
        </Text>
        <Text {...forWaiter} variant="figure" style={[styles.question, scaleType(TYPE_SCALE.figure, scale)]}>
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
