import { addDay } from '@periyol/shared/rules/planner/routeEdits';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useSheet } from '../../hooks/useSheet';
import { useTranslation } from '../../i18n/useTranslation';
import { DayTotals } from '../../planner/DayTotals';
import { useWording } from '../../planner/useWording';
import { DayChips } from './DayChips';
import { DayToolbar } from './DayToolbar';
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
  const onChoose = useLatestCallback(showDay);
  const appendDay = useLatestCallback(() => {
    edit(addDay);
    showDay(route.days.length);
  });

  return (
    <>
      <DayChips
        count={route.days.length}
        chosen={dayIndex}
        date={day.date}
        onChoose={onChoose}
        onAdd={appendDay}
      />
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
        <DayToolbar
          startTime={route.days[dayIndex]?.startTime}
          onOptions={options.show}
          onShare={share.show}
        />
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
