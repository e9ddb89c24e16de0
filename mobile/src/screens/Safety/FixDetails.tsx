import { useNavigation } from '@react-navigation/native';
import { isInGuideArea } from '@periyol/shared/rules/geo';
import { formatDegrees } from '@periyol/shared/rules/map/mapLinks';
import type { Fix } from '@periyol/shared/rules/map/positionFix';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Cluster } from '../../components/Cluster';
import { MapPreview } from '../../components/map/MapPreview';
import { Notice } from '../../components/Notice';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useLinks } from '../../hooks/useLinks';
import { useTranslation } from '../../i18n/useTranslation';
import { Boundary } from '../../loading/Boundary';
import { NearestTrail } from './NearestTrail';
import { styles } from './styles';
import { useFixWording } from './useFixWording';

interface Props {
  fix: Fix;
  now: Date;
}

function Coordinate({ label, degrees }: { label: string; degrees: number }): ReactNode {
  return (
    <View accessible style={styles.coordinate}>
      <Text variant="small" color="secondary">
        {label}
      </Text>
      <Text selectable variant="title" language="en">
        {formatDegrees(degrees)}
      </Text>
    </View>
  );
}

export function FixQuality({ fix, now }: Props): ReactNode {
  const { stale, accuracy, age } = useFixWording(fix, now);
  return <Tag tone={stale ? 'warning' : 'success'} label={`${accuracy} · ${age}`} />;
}

export function FixDetails({ fix, now }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const links = useLinks();
  const { stale, when, nearest, message } = useFixWording(fix, now);
  return (
    <>
      {stale && <Notice icon="history" title={when} />}
      <Cluster>
        <Coordinate label={t('safety.lost.latitude')} degrees={fix.lat} />
        <Coordinate label={t('safety.lost.longitude')} degrees={fix.lon} />
      </Cluster>
      <Text variant="small" color="secondary">
        {nearest}
      </Text>
      {isInGuideArea(fix) && (
        <Boundary>
          <NearestTrail fix={fix} />
          <MapPreview
            fix={fix}
            height={140}
            label={t('guide.showOnMap')}
            onPress={() => navigation.navigate('FullMap', { kind: 'position' })}
          />
        </Boundary>
      )}
      <Button
        large
        kind="primary"
        icon="share-variant"
        label={t('safety.lost.share')}
        onPress={() => links.shareText(message)}
      />
    </>
  );
}
