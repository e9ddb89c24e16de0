import { useNavigation } from '@react-navigation/native';
import { chooseOffers, type OfferChoice } from '@periyol/shared/rules/chooseOffers';
import { MINUTE_MS } from '@periyol/shared/rules/plainDate';
import type { Offer } from '@periyol/shared/schemas/offer';
import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { OnlineNotice } from '../../api/OnlineNotice';
import { useOnlineQuery } from '../../api/useOnlineQuery';
import { usePullToRefresh } from '../../api/usePullToRefresh';
import { Notice } from '../../components/Notice';
import { RateNote } from '../../components/RateNote';
import { Screen } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { useTranslation } from '../../i18n/useTranslation';
import { BelowFold } from '../../loading/BelowFold';
import { Categories, CategoryChips } from './Categories';
import { CompareBar, MAX_COMPARED } from './CompareBar';
import { OfferCard } from './OfferCard';
import { OfferFilters } from './OfferFilters';
import { useStyles } from './styles';
import { TourAdvice } from './TourAdvice';

export function BookScreen(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useOnlineQuery({
    key: ['offers'],
    load: (api) => api.offers.list(),
    keepAs: 'offers',
    freshMs: 5 * MINUTE_MS,
  });
  const refreshControl = usePullToRefresh(query.refresh);
  const list = useRef<FlatList<Offer>>(null);
  const [choice, setChoice] = useState<OfferChoice>({ category: null, tier: null, order: 'cheapest' });
  const [pickedIds, setPickedIds] = useState<string[]>([]);

  const { category } = choice;
  const offers = useMemo(() => query.data ?? [], [query.data]);
  const shown = useMemo(() => chooseOffers(offers, choice), [offers, choice]);
  const picked = offers.filter(({ id }) => pickedIds.includes(id));
  const hasOffers = offers.some((offer) => !category || offer.category === category);
  const togglePick = useCallback(
    (id: string) =>
      setPickedIds((ids) => (ids.includes(id) ? ids.filter((each) => each !== id) : [...ids, id])),
    [],
  );
  const chooseCategory = useCallback((chosen: OfferChoice['category']) => {
    setChoice((current) => ({ ...current, category: chosen }));
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, []);

  const header = (
    <View style={styles.stack}>
      <CategoryChips chosen={category} onChoose={chooseCategory} />
      <OnlineNotice problem={query.problem} fetchedAt={query.fetchedAt} onRetry={query.refresh} />
      {query.data && !hasOffers && (
        <Notice tone="accent" title={t('book.noOffers')} detail={t('book.noOffersDetail')} />
      )}
      {category ? (
        <TourAdvice key={category} category={category} brief={hasOffers} />
      ) : (
        <Categories inOneLine={hasOffers || query.isLoading} onChoose={chooseCategory} />
      )}
      {hasOffers && <OfferFilters choice={choice} count={shown.length} onChange={setChoice} />}
      {query.isLoading && <Spinner />}
    </View>
  );
  const smallPrint = (
    <View style={styles.stack}>
      <Text variant="small" color="secondary">
        {t('book.smallPrint')}
      </Text>
      <RateNote />
    </View>
  );
  const compareBar = (
    <CompareBar
      count={picked.length}
      onCompare={() => navigation.navigate('CompareOffers', { offers: picked })}
      onClear={() => setPickedIds([])}
    />
  );
  return (
    <Screen title={t('common.tabs.Book')} scroll={false} footer={picked.length > 0 && compareBar}>
      <FlatList
        ref={list}
        data={shown}
        renderItem={({ item }) => (
          <OfferCard
            offer={item}
            picked={pickedIds.includes(item.id)}
            pickable={picked.length < MAX_COMPARED}
            onPick={togglePick}
          />
        )}
        initialNumToRender={1}
        maxToRenderPerBatch={3}
        windowSize={9}
        refreshControl={refreshControl}
        ListHeaderComponent={header}
        ListFooterComponent={shown.length > 0 ? <BelowFold>{smallPrint}</BelowFold> : null}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}
