import type { ReactNode } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '../components/form/FormField';

export function PhoneField<Values extends { phone: string }, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <FormField
      control={control}
      name={'phone' as FieldPath<Values>}
      label={t('planner.form.phone')}
      placeholder="+90"
      error={t('planner.form.phoneError')}
      inputMode="tel"
      language="en"
    />
  );
}
