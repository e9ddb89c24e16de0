import { zodResolver } from '@hookform/resolvers/zod';
import { emptyRoute } from '@periyol/shared/rules/planner/newRoute';
import { allStops } from '@periyol/shared/rules/planner/routeEdits';
import { MAX_NAME_LENGTH } from '@periyol/shared/rules/planner/routeLimits';
import { routeSchema } from '@periyol/shared/schemas/route';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { FormField } from '../../components/form/FormField';
import { FormScreen } from '../../components/form/FormScreen';
import { MomentField } from '../../components/form/MomentField';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import { useRouteActions, useSavedRoute } from '../../planner/useRoutes';
import { stayStore } from '../../stores/stay';
import { useStored } from '../../stores/useStored';

const detailsSchema = z.pick(routeSchema, { name: true, startDate: true });

export function RouteDetailsScreen({
  route: { params },
  navigation,
}: ScreenProps<'RouteDetails'>): ReactNode {
  const { t } = useTranslation();
  const saved = useSavedRoute(params?.id);
  const stay = useStored(stayStore);
  const routes = useRouteActions();
  const form = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: { name: saved?.name ?? '', startDate: saved?.startDate ?? null },
  });

  const save = (details: z.infer<typeof detailsSchema>): void => {
    if (!saved)
      return navigation.replace('RouteEditor', {
        id: routes.add((stamps) => emptyRoute(details, stamps)).id,
      });
    routes.edit(saved.id, (route) => ({ ...route, ...details }));
    navigation.goBack();
  };

  return (
    <FormScreen title={t(saved ? 'planner.nameAndDate' : 'planner.newRoute')} form={form} onSave={save}>
      <FormField
        control={form.control}
        name="name"
        label={t('planner.form.name')}
        placeholder={t('planner.defaultName')}
        error={t('planner.form.nameError', { max: MAX_NAME_LENGTH })}
        autoFocus={!saved}
      />
      <Controller
        control={form.control}
        name="startDate"
        render={({ field: { value, onChange }, fieldState: { invalid } }) => (
          <MomentField
            mode="date"
            label={t('planner.form.firstDay')}
            value={value}
            error={invalid ? t('planner.form.dateError') : undefined}
            suggestion={stay?.checkIn}
            onChange={onChange}
            onClear={() => onChange(null)}
          />
        )}
      />
      <Text variant="small" color="secondary">
        {t('planner.dateHint')}
      </Text>
      {saved?.startDate && allStops(saved).some(({ kind }) => kind === 'booking') ? (
        <Notice title={t('planner.form.bookingsMove')} />
      ) : null}
    </FormScreen>
  );
}
