import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useSheet } from '../../hooks/useSheet';
import { useTranslation } from '../../i18n/useTranslation';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import { Screen } from '../Screen';

interface Props<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** Keeps the values and leaves the screen. */
  onSave: (values: Output) => void;
  /** Deletes what the form edits and leaves the screen. */
  onDelete?: () => void;
  children: ReactNode;
}

/** A form with its Save button above the keyboard. It asks before typed changes are left behind. */
export function FormScreen<Values extends FieldValues, Output>({
  title,
  form,
  onSave,
  onDelete,
  children,
}: Props<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const question = useSheet<NavigationAction>();
  const isFinished = useRef(false);

  usePreventRemove(isDirty, ({ data: { action } }) =>
    isFinished.current ? navigation.dispatch(action) : question.show(action),
  );

  const finishOnce = (finish: () => void): void => {
    if (isFinished.current) return;
    isFinished.current = true;
    finish();
  };
  const save = (): void => void form.handleSubmit((values) => finishOnce(() => onSave(values)))();

  return (
    <Screen title={title} footer={<Button large kind="primary" label={t('common.save')} onPress={save} />}>
      {children}
      {onDelete && (
        <Button
          kind="danger"
          icon="trash-can-outline"
          label={t('common.delete')}
          onPress={() => finishOnce(onDelete)}
        />
      )}
      <ConfirmSheet
        {...question.control}
        destructive
        title={t('planner.form.discardTitle')}
        message={t('planner.form.discardMessage')}
        confirmLabel={t('planner.form.discard')}
        onConfirm={() => question.closeThen(() => question.subject && navigation.dispatch(question.subject))}
      />
    </Screen>
  );
}
