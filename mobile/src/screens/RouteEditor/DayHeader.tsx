import { addDay } from '@periyol/shared/rules/planner/routeEdits';
import { MAX_DAYS } from '@periyol/shared/rules/planner/routeLimits';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { Cluster } from '../../components/Cluster';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useSheet } from '../../hooks/useSheet';
import { useTranslation } from '../../i18n/useTranslation';
import { DayTotals } from '../../planner/DayTotals';
import { useWording } from '../../planner/useWording';
import type { Editor } from './editor';
import { RouteOptions } from './RouteOptions';
import { ShareChoices } from './ShareChoices';
import { useStyles } from './styles';

export function DayHeader({ editor }: { editor: Editor }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wording = useWording();
  const [options, share] = [useSheet(), useSheet()];
  const { route, dayIndex, day, showDay, edit } = editor;

  const appendDay = (): void => {
    edit(addDay);
    showDay(route.days.length);
  };

  return (
    <>
      <ChipGroup label={t('planner.days', { count: route.days.length })}>
        {route.days.map((_, index) => (
          <Chip
            key={index}
            solid
            label={wording.day(index, index === dayIndex ? day.date : null)}
            chosen={index === dayIndex}
            onPress={() => showDay(index)}
          />
        ))}
        {route.days.length < MAX_DAYS && (
          <IconButton kind="outlined" icon="plus" label={t('planner.addDay')} onPress={appendDay} />
        )}
      </ChipGroup>
      <Card style={styles.totals}>
        <DayTotals day={day}>
          {!day.date && (
            <Button
              icon="calendar-outline"
              label={t('planner.setDate')}
              onPress={() => navigation.navigate('RouteDetails', { id: route.id })}
            />
          )}
        </DayTotals>
        <Cluster style={styles.toolbar}>
          <Button
            kind="plain"
            icon="clock-outline"
            label={t('planner.startsAt', { time: route.days[dayIndex]?.startTime })}
            onPress={() => options.show()}
          />
          <Button kind="plain" icon="share-variant" label={t('common.share')} onPress={() => share.show()} />
          <IconButton
            color="accent"
            icon="dots-horizontal"
            label={t('planner.options')}
            onPress={() => options.show()}
          />
        </Cluster>
      </Card>
      {day.isLong && <Notice icon="alert-outline" title={t('planner.longDay')} />}

      <Sheet {...options.control} title={wording.day(dayIndex, day.date)} subtitle={route.name}>
        <RouteOptions editor={editor} closeThen={options.closeThen} />
      </Sheet>
      <Sheet {...share.control} title={t('common.share')} subtitle={route.name}>
        <ShareChoices route={route} closeThen={share.closeThen} />
      </Sheet>
    </>
  );
}
