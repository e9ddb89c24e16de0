import { use, type ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { useColumns } from '../../components/Grid';
import { Text } from '../../components/Text';
import { useTranslation } from '../../i18n/useTranslation';
import { ExploreRow } from './ExploreRow';
import { inRows } from './lists';
import { ROWS_ABOVE_KEYBOARD, SearchContext } from './search';
import { useStyles } from './styles';

export function BestMatches({ whileBrowsing }: { whileBrowsing: ReactNode }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const columns = useColumns().count;
  const { typed, found } = use(SearchContext);
  if (!found) return whileBrowsing;
  return (
    <>
      <Text role="status" variant="label" color="secondary" style={styles.row}>
        {t('explore.results', { count: found.length })}
      </Text>
      {found.length === 0 && (
        <EmptyState icon="magnify" message={t('explore.nothingFound', { query: typed?.trim() })} />
      )}
      {inRows(found.slice(0, ROWS_ABOVE_KEYBOARD * columns), columns, 'best').map((row) => (
        <ExploreRow key={row.key} row={row} />
      ))}
    </>
  );
}
