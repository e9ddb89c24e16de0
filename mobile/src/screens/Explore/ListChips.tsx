import { memo, type ReactNode } from 'react';
import { Chip, ChipGroup } from '../../components/Chip';
import { useListing } from '../../guide/useGuide';
import { useTranslation } from '../../i18n/useTranslation';
import { countOf, LISTS, type ListName } from './lists';

interface Props {
  chosen: ListName;
  onChoose: (list: ListName) => void;
}

export const ListChips = memo(function ListChips({ chosen, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const listing = useListing();
  return (
    <ChipGroup scroll label={t('explore.lists')}>
      {(Object.keys(LISTS) as ListName[]).map((list) => (
        <Chip
          key={list}
          label={`${t(`explore.list.${list}`)} ${countOf(list, listing)}`}
          chosen={list === chosen}
          onPress={() => onChoose(list)}
        />
      ))}
    </ChipGroup>
  );
});
