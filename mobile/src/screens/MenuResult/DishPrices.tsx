import type { ScannedDish } from '@periyol/shared/schemas/translationJob';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Price } from '../../components/Price';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { useTranslation } from '../../i18n/useTranslation';
import { styles } from './styles';

export function DishPrices({
  dish,
  onEdit,
}: {
  dish: ScannedDish;
  onEdit: (index: number) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { pricesTry, foreignPrice, perKilo } = dish;
  const note = (text: string): ReactNode => (
    <Text variant="small" color="secondary" align="end">
      {text}
    </Text>
  );
  const editable = (amount: ReactNode, index: number): ReactNode => (
    <Tap
      key={index}
      accessibilityHint={t('tools.price.edit')}
      onPress={() => onEdit(index)}
      style={styles.price}
    >
      <View style={styles.amount}>{amount}</View>
      <Icon name="pencil-outline" size={16} color="secondary" />
    </Tap>
  );
  const withoutLira = foreignPrice ? (
    <>
      <Text variant="section" align="end" language="tr">
        {foreignPrice}
      </Text>
      {note(t('tools.price.asPrinted'))}
    </>
  ) : (
    note(t('tools.price.none'))
  );
  return (
    <View style={styles.prices}>
      {pricesTry.map((lira, index) => editable(<Price lira={lira} align="end" />, index))}
      {pricesTry.length === 0 && editable(withoutLira, 0)}
      {perKilo && note(t('tools.price.perKilo'))}
    </View>
  );
}
