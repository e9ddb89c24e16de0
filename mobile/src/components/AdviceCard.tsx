import type { Advice } from '@periyol/shared/schemas/advice';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useGuide } from '../guide/useGuide';
import { useTranslation } from '../i18n/useTranslation';
import { Bullets } from './Bullets';
import { Card } from './Card';
import { Disclosure } from './Disclosure';
import { Heading } from './Heading';
import { EntryWarnings, Sources } from './Provenance';
import { Text } from './Text';

export function AdviceCard({ topic }: { topic: Advice['topic'] }): ReactNode {
  const { t } = useTranslation();
  const notes = useGuide().advice.filter((advice) => advice.topic === topic);
  if (notes.length === 0) return null;
  return (
    <>
      <Heading title={t(`guide.advice.${topic}`)} />
      <Card style={styles.card}>
        {notes.map((advice) => (
          <Disclosure key={advice.id} title={advice.title}>
            <EntryWarnings entry={advice} />
            <Text>{advice.body}</Text>
            <Bullets items={advice.doubts} icon="help-circle-outline" color="warning" />
            <Card style={styles.card}>
              <Sources entry={advice} />
            </Card>
          </Disclosure>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: 2, paddingVertical: 6 } });
