import { zodResolver } from '@hookform/resolvers/zod';
import { addDays } from '@periyol/shared/rules/plainDate';
import { MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH } from '@periyol/shared/rules/planner/routeLimits';
import { staySchema, type Stay } from '@periyol/shared/schemas/route';
import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { FormField } from '../../components/form/FormField';
import { FormScreen } from '../../components/form/FormScreen';
import { MomentField } from '../../components/form/MomentField';
import { Notice } from '../../components/Notice';
import { useToast } from '../../components/Toast';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import { PhoneField } from '../../planner/PhoneField';
import { PointField } from '../../planner/PointField';
import { stayStore } from '../../stores/stay';
import { useStored, useStoreUpdate } from '../../stores/useStored';

const BLANK = { name: '', address: '', phone: '', checkIn: null, checkOut: null };

export function StayScreen({ navigation }: ScreenProps<'Stay'>): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const saved = useStored(stayStore);
  const update = useStoreUpdate(stayStore);
  const form = useForm({ resolver: zodResolver(staySchema), defaultValues: saved ?? BLANK });
  const { control } = form;
  const checkIn = useWatch({ control, name: 'checkIn' });

  const save = (stay: Stay | null): void => {
    void update(() => stay);
    navigation.goBack();
  };
  const remove = (): void => {
    save(null);
    toast({
      message: t('planner.removed', { name: saved?.name }),
      action: { label: t('common.undo'), onPress: () => void update((newer) => newer ?? saved) },
    });
  };

  return (
    <FormScreen
      title={t('planner.stay.title')}
      form={form}
      onSave={save}
      onDelete={saved ? remove : undefined}
    >
      <Notice tone="success" icon="shield-check-outline" title={t('planner.stay.private')} />
      <FormField
        control={control}
        name="name"
        label={t('planner.form.name')}
        error={t('planner.form.nameError', { max: MAX_NAME_LENGTH })}
      />
      <Controller
        control={control}
        name="point"
        render={({ field: { value, onChange }, fieldState: { invalid } }) => (
          <PointField value={value} invalid={invalid} onChange={onChange} />
        )}
      />
      <FormField
        control={control}
        name="address"
        label={t('planner.stay.address')}
        hint={t('planner.stay.addressHint')}
        error={t('planner.form.tooLong', { max: MAX_ADDRESS_LENGTH })}
      />
      <PhoneField control={control} />
      {(['checkIn', 'checkOut'] as const).map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field: { value, onChange }, fieldState: { invalid } }) => (
            <MomentField
              mode="date"
              label={t(`planner.stay.${name}`)}
              value={value}
              suggestion={checkIn && addDays(checkIn, 1)}
              error={invalid ? t('planner.stay.datesError') : undefined}
              onChange={onChange}
              onClear={() => onChange(null)}
            />
          )}
        />
      ))}
    </FormScreen>
  );
}
