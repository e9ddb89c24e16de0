import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { EntryTile } from '../../components/EntryTile';
import { Grid } from '../../components/Grid';
import { Heading } from '../../components/Heading';
import { useTranslation } from '../../i18n/useTranslation';
import type { Row } from './lists';
import { useStyles } from './styles';

export const ExploreRow = memo(function ExploreRow({ row }: { row: Row }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {'heading' in row ? (
        <Heading title={t(`explore.group.${row.heading}`)} />
      ) : (
        <Grid>
          {row.entries.map((entry, column) => (
            <EntryTile key={column} entry={entry} />
          ))}
        </Grid>
      )}
    </View>
  );
});
