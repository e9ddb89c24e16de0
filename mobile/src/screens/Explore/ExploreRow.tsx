import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Entrance } from '../../components/Entrance';
import { EntryTile } from '../../components/EntryTile';
import { Grid } from '../../components/Grid';
import { Heading } from '../../components/Heading';
import { useTranslation } from '../../i18n/useTranslation';
import type { Row } from './lists';
import { useStyles } from './styles';

const ROWS_IN_VIEW = 4;

export const ExploreRow = memo(function ExploreRow({ row, order }: { row: Row; order: number }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const content =
    'heading' in row ? (
      <Heading title={t(`explore.group.${row.heading}`)} />
    ) : (
      <Grid>
        {row.entries.map((entry, column) => (
          <EntryTile key={column} entry={entry} />
        ))}
      </Grid>
    );
  return (
    <View style={styles.row}>
      {order < ROWS_IN_VIEW ? <Entrance order={order}>{content}</Entrance> : content}
    </View>
  );
});
