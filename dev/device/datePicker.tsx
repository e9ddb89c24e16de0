import type { DatePickerAdapter, PickerProps } from '@periyol/mobile/src/device/datePicker/types';
import { useTheme } from '@periyol/mobile/src/theme/useTheme';
import type { ReactNode } from 'react';

function Picker({ mode, label, value, onChange }: PickerProps): ReactNode {
  const { colors, scheme } = useTheme();
  const choose = ({ target }: { target: HTMLInputElement }): void => {
    if (target.validity.valid) onChange(target.value);
  };
  return (
    <input
      autoFocus
      required
      type={mode}
      aria-label={label}
      defaultValue={value}
      {...(mode === 'date' && { min: '2000-01-01', max: '2099-12-31' })}
      onFocus={choose}
      onChange={choose}
      style={{
        padding: 13,
        border: 0,
        borderRadius: 14,
        font: '16px system-ui',
        colorScheme: scheme,
        color: colors.text,
        background: colors.accentTint,
      }}
    />
  );
}

export const adapter: DatePickerAdapter = { Picker };
