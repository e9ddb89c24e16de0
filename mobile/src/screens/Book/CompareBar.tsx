import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useTranslation } from '../../i18n/useTranslation';
import { useStyles } from './styles';

export const MAX_COMPARED = 3;

interface Props {
  count: number;
  onCompare: () => void;
  onClear: () => void;
}

export function CompareBar({ count, onCompare, onClear }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Button
        kind="primary"
        icon="compare-horizontal"
        disabled={count < 2}
        label={count < 2 ? t('book.pickAnother') : t('book.compareThese', { number: count })}
        onPress={onCompare}
        style={styles.grow}
      />
      <IconButton kind="outlined" icon="close" label={t('book.clearComparison')} onPress={onClear} />
    </View>
  );
}
