import { bookedMinute } from '@periyol/shared/rules/planner/daySchedule';
import { addStop, fitStop } from '@periyol/shared/rules/planner/fitStop';
import { dateOfDay } from '@periyol/shared/rules/planner/routeDates';
import { changeStop } from '@periyol/shared/rules/planner/routeEdits';
import { MAX_NAME_LENGTH, VISIT_MINUTES } from '@periyol/shared/rules/planner/routeLimits';
import type { Stop } from '@periyol/shared/schemas/route';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Eyebrow } from '../../components/Eyebrow';
import { FormField } from '../../components/form/FormField';
import { FormScreen } from '../../components/form/FormScreen';
import { MomentField } from '../../components/form/MomentField';
import { Notice } from '../../components/Notice';
import { useToast } from '../../components/Toast';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import { PhoneField } from '../../planner/PhoneField';
import { PointField } from '../../planner/PointField';
import { usePlanning } from '../../planner/usePlanning';
import { useRouteActions, useSavedRoute } from '../../planner/useRoutes';
import { useWording } from '../../planner/useWording';
import { useServices } from '../../services/context';
import { stopDraft, stopResolver } from './ownStopForm';

export function OwnStopScreen({ route: { params }, navigation }: ScreenProps<'OwnStop'>): ReactNode {
  const { routeId, dayIndex, kind, stopId } = params;
  const { t } = useTranslation();
  const wording = useWording();
  const planning = usePlanning();
  const toast = useToast();
  const routes = useRouteActions();
  const { system } = useServices().device;
  const route = useSavedRoute(routeId);
  const saved = route?.days[dayIndex]?.stops.find(({ id }) => id === stopId);
  const title = t(`planner.kind.${kind}`);
  const [isFlight, isBooking] = [kind === 'flight', kind === 'flight' || kind === 'booking'];

  const [defaultValues] = useState(() =>
    stopDraft(kind, saved ?? { id: system.newId(), name: isFlight || kind === 'break' ? title : '' }),
  );
  const form = useForm({ resolver: stopResolver, defaultValues });
  const { control } = form;

  const save = (stop: Stop): void => {
    routes.edit(routeId, (current) => {
      if (!saved) return addStop(current, stop, dayIndex, planning);
      const keepsItsTime = bookedMinute(stop) === bookedMinute(saved);
      return keepsItsTime
        ? changeStop(current, stop.id, () => stop)
        : fitStop(current, stop, dayIndex, planning);
    });
    if (!saved) toast({ message: t('planner.add.added', { name: route?.name }) });
    navigation.popTo('RouteEditor', { id: routeId, dayIndex });
  };

  return (
    <FormScreen title={title} form={form} onSave={save}>
      <Eyebrow>{wording.day(dayIndex, route && dateOfDay(route, dayIndex))}</Eyebrow>
      {isFlight && !saved && (
        <Notice
          tone="accent"
          icon="airballoon-outline"
          title={t('planner.form.flightAdvice')}
          detail={route?.startDate ? undefined : t('planner.form.flightNeedsDate')}
        />
      )}
      <FormField
        control={control}
        name="name"
        label={t('planner.form.name')}
        error={t('planner.form.nameError', { max: MAX_NAME_LENGTH })}
      />
      {isBooking && (
        <Controller
          control={control}
          name="time"
          render={({ field: { value, onChange }, fieldState: { invalid } }) => (
            <MomentField
              mode="time"
              label={t(isFlight ? 'planner.form.pickupTime' : 'planner.form.time')}
              value={value}
              suggestion={isFlight ? '05:00' : null}
              error={invalid ? t('planner.form.timeError') : undefined}
              onChange={onChange}
            />
          )}
        />
      )}
      <FormField
        control={control}
        name="visitMinutes"
        label={t('planner.form.minutes')}
        error={t('planner.form.minutesError', VISIT_MINUTES)}
        inputMode="numeric"
      />
      {kind !== 'break' && (
        <Controller
          control={control}
          name="point"
          render={({ field: { value, onChange }, fieldState: { invalid } }) => (
            <PointField
              value={value}
              invalid={invalid}
              withoutPoint={isBooking ? t('planner.form.pickupAtStay') : undefined}
              onChange={onChange}
            />
          )}
        />
      )}
      {isBooking && (
        <>
          <FormField
            control={control}
            name="reference"
            label={t('planner.form.reference')}
            error={t('planner.form.tooLong', { max: MAX_NAME_LENGTH })}
            autoCorrect={false}
          />
          <PhoneField control={control} />
        </>
      )}
    </FormScreen>
  );
}
