import type { ReactNode } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { FormField } from '../components/form/FormField';
import { useTranslation } from '../i18n/useTranslation';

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
