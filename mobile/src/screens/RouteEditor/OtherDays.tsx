import { dateOfDay } from '@periyol/shared/rules/planner/routeDates';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/Chip';
import { Text } from '../../components/Text';
import { useWording } from '../../planner/useWording';
import type { Editor } from './editor';

interface Props {
  editor: Editor;
  label: string;
  isPossible: (dayIndex: number) => boolean;
  onChoose: (dayIndex: number) => void;
}

/** A button for each day but the one on screen. */
export function OtherDays({ editor: { route, dayIndex }, label, isPossible, onChoose }: Props): ReactNode {
  const wording = useWording();
  const others = [...route.days.keys()].filter((index) => index !== dayIndex);
  if (others.length === 0) return null;
  return (
    <>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <ChipGroup role="group" label={label}>
        {others.map((index) => (
          <Button
            key={index}
            label={wording.day(index, dateOfDay(route, index))}
            disabled={!isPossible(index)}
            onPress={() => onChoose(index)}
          />
        ))}
      </ChipGroup>
    </>
  );
}
