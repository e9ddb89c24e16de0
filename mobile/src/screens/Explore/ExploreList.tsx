import type { ListedEntry } from '@periyol/shared/rules/guide/guideListing';
import { useScrollToTop } from '@react-navigation/native';
import { memo, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { Entrance } from '../../components/Entrance';
import { useColumns } from '../../components/Grid';
import { Screen } from '../../components/Screen';
import { useListing } from '../../guide/useGuide';
import { useIsDrawn } from '../../hooks/useIsDrawn';
import { BestMatches } from './BestMatches';
import { ExploreRow } from './ExploreRow';
import { ExploreTop } from './ExploreTop';
import { ListChips } from './ListChips';
import { ListEnd } from './ListEnd';
import { inRows, rowsOf, type ListName, type Row } from './lists';
import { ROWS_ABOVE_KEYBOARD } from './search';
import { SearchField } from './SearchField';
import { useStyles } from './styles';

const ROWS_IN_VIEW = 4;

interface Props {
  isSearchOpen: boolean;
  found: ListedEntry[] | null;
}

function renderRow({ item, index }: { item: Row; index: number }): ReactElement {
  const row = <ExploreRow row={item} />;
  return index < ROWS_IN_VIEW ? <Entrance order={index}>{row}</Entrance> : row;
}

export const ExploreList = memo(function ExploreList({ isSearchOpen, found }: Props): ReactNode {
  const styles = useStyles();
  const listing = useListing();
  const columns = useColumns().count;
  const scroller = useRef<FlatList<Row>>(null);
  useScrollToTop(scroller);

  const [list, setList] = useState<ListName>('sights');
  const rows = useMemo(
    () =>
      found ? inRows(found, columns, 'found').slice(ROWS_ABOVE_KEYBOARD) : rowsOf(list, listing, columns),
    [found, list, listing, columns],
  );
  // The cards fade in anyway, so the hero and the search field need not wait for them.
  const drawnRows = useIsDrawn() ? rows : null;

  const header = (
    <>
      {/* A search takes the hero's place, so that results show above the keyboard. */}
      {!isSearchOpen && <ExploreTop />}
      <View style={styles.searchRow}>
        <SearchField onOpen={() => scroller.current?.scrollToOffset({ offset: 0, animated: false })} />
      </View>
      <BestMatches
        whileBrowsing={
          <View style={styles.chipsRow}>
            <ListChips chosen={list} onChoose={setList} />
          </View>
        }
      />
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
        ListFooterComponent={found || !drawnRows ? null : <ListEnd list={list} />}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
});
