import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { Picture } from '@periyol/shared/schemas/basics';
import { Cluster } from '../../components/Cluster';
import { Cover } from '../../components/Cover';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useTranslation } from '../../i18n/useTranslation';
import { useStyles } from './styles';

interface Props {
  title: string;
  caption?: string;
  picture?: Picture;
  aside?: ReactNode;
  closeLabel?: string;
  onClose: () => void;
  children: ReactNode;
}

export function MapCard({ title, caption, picture, aside, closeLabel, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View role="region" aria-label={title} style={styles.card}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.cardBody}>
        <View style={styles.cardHead}>
          {picture && <Cover picture={picture} size="thumb" style={styles.thumb} />}
          <View style={styles.titles}>
            <Cluster style={styles.titleLine}>
              <Text role="heading" aria-level={2} variant="section">
                {title}
              </Text>
              {aside}
            </Cluster>
            {caption ? (
              <Text variant="small" color="secondary">
                {caption}
              </Text>
            ) : null}
          </View>
          <IconButton
            icon="close"
            color="secondary"
            label={closeLabel ?? t('common.close')}
            onPress={onClose}
            style={styles.close}
          />
        </View>
        {children}
      </ScrollView>
    </View>
  );
}
