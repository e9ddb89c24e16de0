import { istanbulDate } from '@periyol/shared/rules/istanbulTime';
import { useState, type ReactNode } from 'react';
import type { PickerProps } from '../../device/datePicker/types';
import { useAdapter } from '../../hooks/useAdapter';
import { useFormat } from '../../i18n/useFormat';
import { Boundary } from '../../loading/Boundary';
import { useServices } from '../../services/context';
import { ChoiceField } from './ChoiceField';

interface Props extends Pick<PickerProps, 'mode' | 'label' | 'onChange'> {
  value: string | null;
  /** Where the picker opens while there is no value. Today or noon by default. */
  suggestion?: string | null;
  error?: string;
  onClear?: () => void;
}

function DevicePicker(props: PickerProps): ReactNode {
  const { Picker } = useAdapter('datePicker');
  return <Picker {...props} />;
}

/** A date or a time, chosen with the phone's own picker. */
export function MomentField({ mode, label, value, suggestion, error, onChange, onClear }: Props): ReactNode {
  const format = useFormat();
  const { clock } = useServices();
  const [isPicking, setIsPicking] = useState(false);
  const isDate = mode === 'date';
  const clear = (): void => {
    setIsPicking(false);
    onClear?.();
  };
  return (
    <>
      <ChoiceField
        label={label}
        icon={isDate ? 'calendar-outline' : 'clock-outline'}
        value={value && isDate ? format.date(value, 'full') : value}
        error={error}
        onPress={() => setIsPicking(!isPicking)}
        onClear={onClear && clear}
      />
      {isPicking && (
        <Boundary>
          <DevicePicker
            mode={mode}
            label={label}
            value={value ?? suggestion ?? (isDate ? istanbulDate(clock.now()) : '12:00')}
            onChange={onChange}
            onClose={() => setIsPicking(false)}
          />
        </Boundary>
      )}
    </>
  );
}
