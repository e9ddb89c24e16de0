import { commonFlag } from '@periyol/shared/rules/balloons/sectors';
import type { BalloonStatus } from '@periyol/shared/schemas/balloons';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Cluster } from '../../components/Cluster';
import { FLAG_LOOKS } from '../../components/FlagPill';
import { Icon } from '../../components/Icon';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { useTranslation } from '../../i18n/useTranslation';
import { useStyles } from './styles';

export function PastMornings({ sectors }: { sectors: BalloonStatus[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const mornings = (sectors[0]?.history ?? []).map(({ date }, index) => ({
    date,
    flag: commonFlag(sectors.map(({ history }) => history[index]?.flag ?? 'unknown')),
  }));
  if (mornings.length === 0) return null;
  const flags = mornings.map(({ flag }) => flag);

  return (
    <Card title={t('balloons.history')}>
      <View style={styles.columns}>
        {mornings.map(({ date, flag }) => (
          <View
            key={date}
            accessible
            role="img"
            aria-label={`${format.date(date)}: ${t(`balloons.flag.${flag}`)}`}
            style={styles.calendarDay}
          >
            <Text variant="caption" color="secondary">
              {Number(date.slice(-2))}
            </Text>
            <Icon name={FLAG_LOOKS[flag].icon} color={FLAG_LOOKS[flag].tone} size={26} />
          </View>
        ))}
      </View>
      <Cluster>
        {[...new Set(flags)].sort().map((flag) => (
          <Tag
            key={flag}
            label={`${t(`balloons.flag.${flag}`)} · ${flags.filter((each) => each === flag).length}`}
            {...FLAG_LOOKS[flag]}
          />
        ))}
      </Cluster>
    </Card>
  );
}
