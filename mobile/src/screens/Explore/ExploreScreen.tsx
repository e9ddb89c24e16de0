import { useScrollToTop } from '@react-navigation/native';
import { useDeferredValue, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { useColumns } from '../../components/Grid';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useListing } from '../../guide/useGuide';
import { useGuideSearch } from '../../guide/useGuideSearch';
import { useIsDrawn } from '../../hooks/useIsDrawn';
import { useTranslation } from '../../i18n/useTranslation';
import { ExploreRow } from './ExploreRow';
import { ExploreTop } from './ExploreTop';
import { ListChips } from './ListChips';
import { ListEnd } from './ListEnd';
import { inRows, rowsOf, type ListName, type Row } from './lists';
import { SearchField } from './SearchField';
import { useStyles } from './styles';

function renderRow({ item, index }: { item: Row; index: number }): ReactElement {
  return <ExploreRow row={item} order={index} />;
}

export function ExploreScreen(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const listing = useListing();
  const columns = useColumns().count;
  const scroller = useRef<FlatList<Row>>(null);
  useScrollToTop(scroller);

  const [list, setList] = useState<ListName>('sights');
  // Null while browsing. A search takes the hero's place, so that results show above the keyboard.
  const [typed, setTyped] = useState<string | null>(null);
  const query = useDeferredValue(typed?.trim());
  const search = useGuideSearch(typed !== null);
  const found = useMemo(() => (query ? search(query) : null), [search, query]);
  const rows = useMemo(
    () => (found ? inRows(found, columns, 'found') : rowsOf(list, listing, columns)),
    [found, list, listing, columns],
  );

  // The cards fade in anyway, so the hero and the search field need not wait for them.
  const drawnRows = useIsDrawn() ? rows : null;

  const header = (
    <>
      {typed === null && <ExploreTop />}
      <View style={styles.controls}>
        <SearchField
          value={typed}
          onChange={setTyped}
          onOpen={() => scroller.current?.scrollToOffset({ offset: 0, animated: false })}
        />
        {found ? (
          <Text role="status" variant="label" color="secondary">
            {t('explore.results', { count: found.length })}
          </Text>
        ) : (
          <ListChips chosen={list} onChoose={setList} />
        )}
      </View>
    </>
  );
  return (
    <Screen title="Periyol" scroll={false}>
      <FlatList
        ref={scroller}
        data={drawnRows}
        renderItem={renderRow}
        initialNumToRender={3}
        maxToRenderPerBatch={3}
        // Every key press redraws what is mounted, so a search mounts little beyond the screen.
        windowSize={found ? 1.5 : 5}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={header}
        ListEmptyComponent={
          found && <EmptyState icon="magnify" message={t('explore.nothingFound', { query })} />
        }
        ListFooterComponent={found ? null : <ListEnd list={list} />}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}
