import { istanbulDate } from '@periyol/shared/rules/istanbulTime';
import { mayBeOutdated, type PlainDate } from '@periyol/shared/rules/plainDate';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../i18n/useFormat';
import { useTranslation } from '../i18n/useTranslation';
import { useServices } from '../services/context';
import { Bullets } from './Bullets';
import { Card } from './Card';
import { Disclosure } from './Disclosure';
import { SourceLinks } from './SourceLinks';
import { Tag } from './Tag';
import { Text } from './Text';

export interface CheckedEntry {
  doubts: string[];
  sourceUrls: string[];
  verifiedAt: PlainDate;
  partlyEnglish?: true;
}

/** Warns that an entry was checked over a year ago, or is not fully translated. */
export function EntryWarnings({
  entry,
}: {
  entry: Pick<CheckedEntry, 'verifiedAt' | 'partlyEnglish'>;
}): ReactNode {
  const { t } = useTranslation();
  const today = istanbulDate(useServices().clock.now());
  return (
    <>
      {mayBeOutdated(entry.verifiedAt, today) && <Tag icon="history" label={t('guide.mayBeOutdated')} />}
      {entry.partlyEnglish && <Tag tone="secondary" icon="translate" label={t('guide.partlyEnglish')} />}
    </>
  );
}

export function Sources({ entry }: { entry: CheckedEntry }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Disclosure
      title={t('guide.sources', { count: entry.sourceUrls.length })}
      caption={t('guide.checked', { date: format.date(entry.verifiedAt, 'full') })}
    >
      <Text variant="small" color="secondary">
        {t('guide.deskCheck')}
      </Text>
      <SourceLinks urls={entry.sourceUrls} />
    </Disclosure>
  );
}

/** Closes a page of the guide: what is in doubt, the sources, and when they were checked. */
export function Provenance({ entry }: { entry: CheckedEntry }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {entry.doubts.length > 0 && (
        <Card title={t('guide.doubts')}>
          <Bullets items={entry.doubts} icon="help-circle-outline" color="warning" />
        </Card>
      )}
      <Card style={styles.slim}>
        <Sources entry={entry} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ slim: { paddingVertical: 8 } });
