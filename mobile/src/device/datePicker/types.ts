import type { ComponentType } from 'react';

export interface PickerProps {
  mode: 'date' | 'time';
  label: string;
  /** YYYY-MM-DD or HH:mm. Neither has a zone. */
  value: string;
  onChange: (value: string) => void;
  /** Called by a picker that is a dialog, once it has gone. */
  onClose: () => void;
}

export interface DatePickerAdapter {
  /** Offers a choice for as long as it is drawn. */
  Picker: ComponentType<PickerProps>;
}
