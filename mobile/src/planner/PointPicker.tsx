import { isInGuideArea, type Point } from '@periyol/shared/rules/geo';
import { parsePoint } from '@periyol/shared/rules/planner/parsePoint';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { Field } from '../components/Field';
import { MapPicker } from '../components/map/MapPicker';
import { Notice } from '../components/Notice';
import { useGuide } from '../guide/useGuide';
import { useGuideSearch } from '../guide/useGuideSearch';
import { usePosition } from '../hooks/usePosition';
import { useTranslation } from '../i18n/useTranslation';
import { RADIUS } from '../theme/tokens';

export function PointPicker({
  initial,
  onPick,
}: {
  initial: Point;
  onPick: (point: Point) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { regions, places } = useGuide();
  const search = useGuideSearch();
  const position = usePosition();
  const [{ point, jumps }, setView] = useState({ point: initial, jumps: 0 });
  const [isUnknown, setIsUnknown] = useState(false);

  const jumpTo = (to: Point): void => setView({ point: to, jumps: jumps + 1 });
  const lookUp = (query: string): void => {
    const sites = [...regions, ...places];
    const [named] = search(query).flatMap((entry) => sites.find(({ id }) => id === entry.id) ?? []);
    const found = parsePoint(query) ?? named;
    setIsUnknown(!found && query.trim() !== '');
    if (found) jumpTo(found);
  };

  return (
    <>
      <Field
        label={t('planner.point.search')}
        hint={isUnknown ? t('planner.point.notFound') : undefined}
        autoCorrect={false}
        onChangeText={lookUp}
      />
      <View style={styles.map}>
        <MapPicker key={jumps} initial={point} onChange={(moved) => setView({ point: moved, jumps })} />
      </View>
      {position.status === 'fresh' && isInGuideArea(position.fix) && (
        <Button icon="crosshairs-gps" label={t('planner.point.here')} onPress={() => jumpTo(position.fix)} />
      )}
      {!isInGuideArea(point) && <Notice title={t('safety.lost.outside')} />}
      <Button
        large
        kind="primary"
        label={t('planner.point.use')}
        disabled={!isInGuideArea(point)}
        onPress={() => onPick({ lat: point.lat, lon: point.lon })}
      />
    </>
  );
}

const styles = StyleSheet.create({ map: { height: 260, borderRadius: RADIUS.card, overflow: 'hidden' } });
