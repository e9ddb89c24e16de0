import type { OfferChoice } from '@periyol/shared/rules/chooseOffers';
import { tourCategorySchema } from '@periyol/shared/schemas/advice';
import { memo, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Chip, ChipGroup } from '../../components/Chip';
import { Grid } from '../../components/Grid';
import { Heading } from '../../components/Heading';
import { Tile } from '../../components/Tile';
import { useGuide } from '../../guide/useGuide';
import { useTranslation } from '../../i18n/useTranslation';
import { InViewFirst } from '../../loading/InViewFirst';
import { pastelOf } from '../../theme/palettes';
import { useStyles } from './styles';

const LINE_TILE_WIDTH = 168;
const LINE_TILES_IN_VIEW = 3;

type Category = OfferChoice['category'];

export const CategoryChips = memo(function CategoryChips({
  chosen,
  onChoose,
}: {
  chosen: Category;
  onChoose: (category: Category) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipGroup scroll label={t('book.categories')}>
      {[null, ...tourCategorySchema.options].map((category) => (
        <Chip
          key={category}
          label={t(`book.category.${category ?? 'all'}`)}
          chosen={category === chosen}
          onPress={() => onChoose(category)}
        />
      ))}
    </ChipGroup>
  );
});

export const Categories = memo(function Categories({
  inOneLine,
  onChoose,
}: {
  inOneLine: boolean;
  onChoose: (category: Category) => void;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const tiles = useGuide().tours.map(({ id, picture, typicalPrices }) => (
    <Tile
      key={id}
      title={t(`book.category.${id}`)}
      caption={t(typicalPrices.length > 0 ? 'book.adviceAndPrices' : 'book.advice')}
      pastel={pastelOf(id)}
      picture={picture}
      onPress={() => onChoose(id)}
      style={inOneLine && [styles.lineTile, { width: LINE_TILE_WIDTH * fontScale }]}
    />
  ));
  return (
    <>
      <Heading title={t('book.beforeYouBook')} />
      {inOneLine ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.line}
          contentContainerStyle={styles.lineContent}
        >
          <InViewFirst count={LINE_TILES_IN_VIEW}>{tiles}</InViewFirst>
        </ScrollView>
      ) : (
        <Grid>{tiles}</Grid>
      )}
    </>
  );
});
