import { zodResolver } from '@hookform/resolvers/zod';
import type { TimedVisit } from '@periyol/shared/rules/planner/daySchedule';
import { parseVisitMinutes } from '@periyol/shared/rules/planner/parseVisitMinutes';
import { changeStop } from '@periyol/shared/rules/planner/routeEdits';
import { VISIT_MINUTES } from '@periyol/shared/rules/planner/routeLimits';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { Button } from '../../components/Button';
import { Cluster } from '../../components/Cluster';
import { FormField } from '../../components/form/FormField';
import { Sheet } from '../../components/Sheet';
import type { SheetState } from '../../hooks/useSheet';
import { useFormat } from '../../i18n/useFormat';
import { useTranslation } from '../../i18n/useTranslation';
import type { Editor } from './editor';

const USUAL_MINUTES = [30, 60, 90, 120];
const typedSchema = z.object({ minutes: z.pipe(z.transform(parseVisitMinutes), z.number()) });

function MinutesForm({ minutes, onSave }: { minutes: number; onSave: (minutes: number) => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(typedSchema),
    defaultValues: { minutes: String(minutes) },
  });
  const save = (): void => void handleSubmit((typed) => onSave(typed.minutes))();
  return (
    <>
      <FormField
        control={control}
        name="minutes"
        label={t('planner.form.minutes')}
        error={t('planner.form.minutesError', VISIT_MINUTES)}
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={save}
      />
      <Cluster>
        {USUAL_MINUTES.map((usual) => (
          <Button key={usual} label={format.duration(usual)} onPress={() => onSave(usual)} />
        ))}
      </Cluster>
      <Button large kind="primary" label={t('common.save')} onPress={save} />
    </>
  );
}

export function MinutesSheet({
  editor: { edit },
  sheet: { subject: visit, control },
}: {
  editor: Editor;
  sheet: SheetState<TimedVisit>;
}): ReactNode {
  const { t } = useTranslation();
  if (!visit) return null;
  const save = (visitMinutes: number): void => {
    control.onClose();
    edit((route) => changeStop(route, visit.stop.id, (stop) => ({ ...stop, visitMinutes })));
  };
  return (
    <Sheet {...control} title={t('planner.stop.timeHere')} subtitle={visit.name}>
      <MinutesForm key={visit.stop.id} minutes={visit.stop.visitMinutes} onSave={save} />
    </Sheet>
  );
}
