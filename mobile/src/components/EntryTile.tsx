import { useNavigation } from '@react-navigation/native';
import type { ListedEntry } from '@periyol/shared/rules/guide/guideListing';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { useFormat } from '../i18n/useFormat';
import { useTranslation } from '../i18n/useTranslation';
import { pastelOf } from '../theme/palettes';
import { Tile } from './Tile';

const SCREENS = {
  places: 'Place',
  regions: 'Region',
  trails: 'Trail',
  food: 'Food',
  terminals: 'Terminal',
  transport: 'TransportLink',
  plans: 'ReadyPlan',
} as const;

/** The card of anything in the guide. A tap opens its page. */
export const EntryTile = memo(function EntryTile({
  entry,
  caption,
}: {
  entry: ListedEntry;
  caption?: string;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, collection, category, distanceKm } = entry;
  const kind = t(`guide.category.${category}`);
  // A search reuses its tiles, and their words should not wait for their pictures.
  const picture = useDeferredValue(entry.picture);
  return (
    <Tile
      title={entry.name}
      caption={caption ?? (distanceKm ? `${kind}\n${format.distance(distanceKm)}` : kind)}
      pastel={pastelOf(id)}
      picture={picture}
      onPress={() => navigation.navigate(SCREENS[collection], { id })}
    />
  );
});
