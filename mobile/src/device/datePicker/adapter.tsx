import { clockTime } from '@periyol/shared/rules/planner/dayClock';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { useTheme } from '../../theme/useTheme';
import type { DatePickerAdapter, PickerProps } from './types';

// The pickers show and return the phone's own wall clock, so values go in and come out by it, unconverted.
function toShown(mode: PickerProps['mode'], value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00` : `2020-01-15T${value}:00`);
}

function fromShown(mode: PickerProps['mode'], shown: Date): string {
  if (mode === 'time') return clockTime(shown.getHours() * 60 + shown.getMinutes());
  return new Date(Date.UTC(shown.getFullYear(), shown.getMonth(), shown.getDate()))
    .toISOString()
    .slice(0, 10);
}

function AndroidDialog({ mode, value, onChange, onClose }: PickerProps): ReactNode {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: toShown(mode, value),
      is24Hour: true,
      onValueChange(_, shown) {
        onClose();
        onChange(fromShown(mode, shown));
      },
      onDismiss: onClose,
      onError: onClose,
    }),
  );
  useEffect(() => void open(), []);
  return null;
}

function IosInline({ mode, label, value, onChange }: PickerProps): ReactNode {
  const { colors, scheme } = useTheme();
  const { locale } = useFormat();
  // It reports only changes, so the value that it opens on could not be chosen otherwise.
  const takeShown = useEffectEvent(() => onChange(value));
  useEffect(() => void takeShown(), []);
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={toShown(mode, value)}
      locale={locale}
      themeVariant={scheme}
      accentColor={colors.accent}
      onValueChange={(_, shown) => onChange(fromShown(mode, shown))}
    />
  );
}

export const adapter: DatePickerAdapter = { Picker: Platform.OS === 'android' ? AndroidDialog : IosInline };
