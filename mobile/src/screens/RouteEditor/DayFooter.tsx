import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Cluster } from '../../components/Cluster';
import { useTranslation } from '../../i18n/useTranslation';
import { Boundary } from '../../loading/Boundary';
import { DayMapPreview } from '../../planner/DayMapPreview';
import { StayRow } from '../../planner/StayRow';
import { useWording } from '../../planner/useWording';
import type { Editor } from './editor';
import { EntryFees } from './EntryFees';
import { ShortestOrder } from './ShortestOrder';

export function DayFooter({ editor }: { editor: Editor }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wording = useWording();
  const { route, dayIndex, day } = editor;
  return (
    <>
      <Cluster>
        <Button
          kind="primary"
          icon="plus"
          label={t('planner.addStop')}
          onPress={() => navigation.navigate('AddStop', { routeId: route.id, dayIndex })}
        />
        {day.visits.length > 1 && <ShortestOrder editor={editor} />}
      </Cluster>
      <Boundary>
        <DayMapPreview title={wording.day(dayIndex, day.date)} day={day} />
      </Boundary>
      <Card>
        <StayRow />
        <EntryFees route={route} />
      </Card>
    </>
  );
}
