import { zodResolver } from '@hookform/resolvers/zod';
import { readLiraAmount } from '@periyol/shared/rules/menu/liraAmount';
import { formatMoney } from '@periyol/shared/rules/money';
import type { ScannedDish } from '@periyol/shared/schemas/translationJob';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { Button } from '../../components/Button';
import { FormField } from '../../components/form/FormField';
import { Notice } from '../../components/Notice';
import { useLanguage } from '../../i18n/useLanguage';
import { useTranslation } from '../../i18n/useTranslation';

const formSchema = z.object({
  amount: z.string().check(z.refine((text) => text.trim() === '' || readLiraAmount(text) !== null)),
});

interface Props {
  lira: number | undefined;
  doubt: ScannedDish['doubt'];
  onSave: (lira: number | null) => void;
}

export function PriceForm({ lira, doubt, onSave }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { amount: `${lira ?? ''}` } });
  const save = (): void => void form.handleSubmit(({ amount }) => onSave(readLiraAmount(amount)))();
  const alternative = doubt?.alternativeTry ?? null;
  return (
    <>
      {doubt && <Notice icon="alert-outline" title={t(`tools.price.doubt.${doubt.reason}`)} />}
      {alternative !== null && (
        <Button
          large
          label={t('tools.price.use', { price: formatMoney(alternative, 'TRY', language) })}
          onPress={() => onSave(alternative)}
        />
      )}
      <FormField
        control={form.control}
        name="amount"
        label={t('tools.price.label')}
        error={t('tools.price.invalid')}
        language="tr"
        inputMode="decimal"
        selectTextOnFocus
        onSubmitEditing={save}
      />
      <Button large kind="primary" label={t('common.save')} onPress={save} />
    </>
  );
}
