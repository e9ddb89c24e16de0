import type { TranslationJob } from '@periyol/shared/schemas/translationJob';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { useTranslation } from '../../i18n/useTranslation';
import { useServices } from '../../services/context';
import { translationsStore, withJob } from '../../stores/translations';
import { useStoreUpdate } from '../../stores/useStored';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { useToast } from '../Toast';
import { TranslatedText } from './TranslatedText';

const ICONS = {
  menu: 'silverware-fork-knife',
  sign: 'sign-direction',
  text: 'translate',
  voice: 'microphone-outline',
} as const;
const TITLE_LENGTH = 48;

function shortened(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  return characters.slice(0, TITLE_LENGTH).join('').trim() + (characters.length > TITLE_LENGTH ? '…' : '');
}

/** A row of the history. A scan opens its result; anything else unfolds in place. */
export function SavedJob({ job }: { job: TranslationJob }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const toast = useToast();
  const { clock } = useServices();
  const update = useStoreUpdate(translationsStore);
  const [unfolded, setUnfolded] = useState(false);

  const { id, kind, sourceText, sourceLang, dishes, createdAt } = job;
  const isScan = kind === 'menu' || kind === 'sign';
  const title = shortened(kind === 'menu' ? dishes.map(({ name }) => name).join(', ') : sourceText);
  const remove = (): void => {
    void update((jobs) => jobs.filter((each) => each.id !== id));
    const undo = (): void => void update((jobs) => withJob(jobs, job));
    toast({ message: t('tools.history.deleted'), action: { label: t('common.undo'), onPress: undo } });
  };

  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        <ListRow
          icon={ICONS[kind]}
          title={title}
          caption={format.age(new Date(createdAt), clock.now())}
          endIcon={null}
          aria-expanded={isScan ? undefined : unfolded}
          onPress={() => (isScan ? navigation.navigate('MenuResult', { id }) : setUnfolded(!unfolded))}
          style={styles.row}
        />
        <IconButton
          icon="trash-can-outline"
          color="secondary"
          label={t('tools.history.delete', { text: title })}
          onPress={remove}
        />
      </View>
      {unfolded && (
        <View style={styles.body}>
          {title !== sourceText && (
            <Text color="secondary" language={sourceLang}>
              {sourceText}
            </Text>
          )}
          <TranslatedText job={job} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 8, paddingEnd: 4 },
  head: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
  body: { gap: 10, paddingEnd: 10, paddingBottom: 6 },
});
