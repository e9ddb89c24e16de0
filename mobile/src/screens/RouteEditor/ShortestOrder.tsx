import { proposeOrder, type OrderProposal } from '@periyol/shared/rules/planner/dayOrder';
import { reorderDay } from '@periyol/shared/rules/planner/routeEdits';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useToast } from '../../components/Toast';
import { useSheet } from '../../hooks/useSheet';
import { useFormat } from '../../i18n/useFormat';
import { useTranslation } from '../../i18n/useTranslation';
import { StopWarnings } from '../../planner/StopWarnings';
import { usePlanning } from '../../planner/usePlanning';
import { useWording } from '../../planner/useWording';
import type { Editor } from './editor';
import { useStyles } from './styles';

/** Shows what a better order would save, and changes nothing until it is accepted. */
export function ShortestOrder({
  editor: { route, dayIndex, day, editWithUndo },
}: {
  editor: Editor;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();
  const planning = usePlanning();
  const toast = useToast();
  const { subject: proposal, control, show, closeThen } = useSheet<OrderProposal>();

  const propose = (): void => {
    const better = proposeOrder(route, dayIndex, planning);
    if (better) show(better);
    else toast({ message: t('planner.order.already') });
  };
  const accept = ({ stopIds }: OrderProposal): void =>
    editWithUndo(
      t('planner.order.changed'),
      (current) => reorderDay(current, dayIndex, stopIds),
      (current) =>
        reorderDay(
          current,
          dayIndex,
          day.visits.map(({ stop }) => stop.id),
        ),
    );

  return (
    <>
      <Button icon="auto-fix" label={t('planner.order.title')} onPress={propose} />
      {proposal && (
        <Sheet {...control} title={t('planner.order.title')}>
          <Notice
            tone={proposal.minutesSaved > 0 ? 'success' : 'warning'}
            icon="timer-outline"
            title={t(proposal.minutesSaved > 0 ? 'planner.order.saves' : 'planner.order.costs', {
              duration: format.duration(Math.abs(proposal.minutesSaved)),
            })}
            detail={t('planner.order.rules')}
          />
          <Card>
            {proposal.schedule.visits.map(({ stop, name, arrival, warnings }) => (
              <View key={stop.id} style={styles.timetableRow}>
                <Text variant="label" color="accent" style={styles.timetableTime}>
                  {wording.time(arrival)}
                </Text>
                <View style={styles.fill}>
                  <Text>{name}</Text>
                  <StopWarnings warnings={warnings.filter((warning) => warning !== 'hoursUnverified')} />
                </View>
              </View>
            ))}
          </Card>
          <Button
            large
            kind="primary"
            label={t('planner.order.use')}
            onPress={() => closeThen(() => accept(proposal))}
          />
        </Sheet>
      )}
    </>
  );
}
