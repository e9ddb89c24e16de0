import { distanceKm, GOREME } from '@periyol/shared/rules/geo';
import { hasRoom, removeStop } from '@periyol/shared/rules/planner/routeEdits';
import { MAX_STOPS_A_DAY } from '@periyol/shared/rules/planner/routeLimits';
import { useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Field } from '../../components/Field';
import { Grid } from '../../components/Grid';
import { Heading } from '../../components/Heading';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Tile } from '../../components/Tile';
import { useListing } from '../../guide/useGuide';
import { useGuideSearch } from '../../guide/useGuideSearch';
import { useIsDrawn } from '../../hooks/useIsDrawn';
import { dotted } from '../../i18n/dotted';
import { useFormat } from '../../i18n/useFormat';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import { SiteRow } from '../../planner/SiteRow';
import { stopFor, useAddFromGuide, type GuideTarget } from '../../planner/useAddFromGuide';
import { usePlanning } from '../../planner/usePlanning';
import { useRouteActions, useSavedRoute } from '../../planner/useRoutes';
import { styles } from './styles';

const OWN_KINDS = [
  { kind: 'flight', icon: 'airballoon-outline', pastel: 'rose' },
  { kind: 'booking', icon: 'ticket-outline', pastel: 'lilac' },
  { kind: 'pin', icon: 'map-marker-outline', pastel: 'sky' },
  { kind: 'break', icon: 'coffee-outline', pastel: 'sage' },
] as const;

export function AddStopScreen({ route: { params }, navigation }: ScreenProps<'AddStop'>): ReactNode {
  const { routeId, dayIndex } = params;
  const { t } = useTranslation();
  const format = useFormat();
  const { guide, stay } = usePlanning();
  const listing = useListing();
  const search = useGuideSearch(useIsDrawn());
  const routes = useRouteActions();
  const addFromGuide = useAddFromGuide();
  const route = useSavedRoute(routeId);
  const day = route?.days[dayIndex];
  const isFull = !route || !hasRoom(route, dayIndex);
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  // Fixed on opening, so that the list holds still while stops are added.
  const [origin] = useState(
    () => day?.stops.flatMap((stop) => ('point' in stop && stop.point) || []).at(-1) ?? stay?.point ?? GOREME,
  );

  const choices = (isSearching ? search(query) : listing).flatMap((entry) => {
    const { id, collection } = entry;
    if (collection !== 'places' && collection !== 'regions' && collection !== 'trails') return [];
    const site = guide[collection].find((each) => each.id === id);
    if (!site) return [];
    const [point, minutes] = 'lat' in site ? [site, site.visitMinutes] : [site.start.near, site.minutes.high];
    const target: GuideTarget = { kind: collection === 'trails' ? 'trail' : 'place', id };
    return { entry, target, minutes, km: point ? distanceKm(origin, point) : Number.MAX_VALUE };
  });
  if (!isSearching) choices.sort((a, b) => a.km - b.km);

  const header = (
    <View style={styles.header}>
      {isFull && <Notice title={t('planner.dayFull', { max: MAX_STOPS_A_DAY })} />}
      <Field
        label={t('planner.add.search')}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        enterKeyHint="search"
      />
      {!isSearching && (
        <>
          <Grid inPairs>
            {OWN_KINDS.map(({ kind, ...look }) => (
              <Tile
                key={kind}
                {...look}
                title={t(`planner.kind.${kind}`)}
                disabled={isFull}
                onPress={() => navigation.navigate('OwnStop', { ...params, kind })}
              />
            ))}
          </Grid>
          <Heading title={t('planner.add.nearest')} />
        </>
      )}
    </View>
  );
  const done = dotted(t('planner.done'), t('planner.stops', { count: day?.stops.length ?? 0 }));

  return (
    <Screen
      title={t('planner.addStop')}
      scroll={false}
      footer={<Button large kind="primary" label={done} onPress={() => navigation.goBack()} />}
    >
      <FlatList
        data={choices}
        keyExtractor={({ target }) => `${target.kind} ${target.id}`}
        initialNumToRender={5}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={header}
        ListEmptyComponent={<EmptyState icon="magnify" message={t('planner.add.nothingFound')} />}
        renderItem={({ item: { entry, target, minutes } }) => {
          const added = stopFor(target, day);
          return (
            <SiteRow
              role="checkbox"
              aria-checked={added !== undefined}
              picture={entry.picture}
              title={entry.name}
              caption={dotted(t(`guide.category.${entry.category}`), format.duration(minutes))}
              endIcon={added ? 'check-circle' : 'plus-circle-outline'}
              disabled={isFull && !added}
              onPress={() =>
                added
                  ? routes.edit(routeId, (current) => removeStop(current, added.id))
                  : addFromGuide(target, routeId, dayIndex)
              }
            />
          );
        }}
      />
    </Screen>
  );
}
