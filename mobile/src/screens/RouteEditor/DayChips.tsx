import type { PlainDate } from '@periyol/shared/rules/plainDate';
import { MAX_DAYS } from '@periyol/shared/rules/planner/routeLimits';
import { memo, type ReactNode } from 'react';
import { Chip, ChipGroup } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { useTranslation } from '../../i18n/useTranslation';
import { useWording } from '../../planner/useWording';

interface Props {
  count: number;
  chosen: number;
  /** The chosen day's. */
  date: PlainDate | null;
  onChoose: (dayIndex: number) => void;
  onAdd: () => void;
}

export const DayChips = memo(function DayChips({ count, chosen, date, onChoose, onAdd }: Props): ReactNode {
  const { t } = useTranslation();
  const wording = useWording();
  return (
    <ChipGroup label={t('planner.days', { count })}>
      {Array.from({ length: count }, (_, index) => (
        <Chip
          key={index}
          solid
          label={wording.day(index, index === chosen ? date : null)}
          chosen={index === chosen}
          onPress={() => onChoose(index)}
        />
      ))}
      {count < MAX_DAYS && (
        <IconButton kind="outlined" icon="plus" label={t('planner.addDay')} onPress={onAdd} />
      )}
    </ChipGroup>
  );
});
