import { memo, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Cluster } from '../../components/Cluster';
import { IconButton } from '../../components/IconButton';
import { useTranslation } from '../../i18n/useTranslation';
import { useStyles } from './styles';

interface Props {
  startTime: string | undefined;
  onOptions: () => void;
  onShare: () => void;
}

export const DayToolbar = memo(function DayToolbar({ startTime, onOptions, onShare }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Cluster style={styles.toolbar}>
      <Button
        kind="plain"
        icon="clock-outline"
        label={t('planner.startsAt', { time: startTime })}
        onPress={() => onOptions()}
      />
      <Button kind="plain" icon="share-variant" label={t('common.share')} onPress={() => onShare()} />
      <IconButton
        color="accent"
        icon="dots-horizontal"
        label={t('planner.options')}
        onPress={() => onOptions()}
      />
    </Cluster>
  );
});
