import { writeCalendar } from '@periyol/shared/rules/planner/routeCalendar';
import { allStops } from '@periyol/shared/rules/planner/routeEdits';
import { routeFileName, writeRouteFile } from '@periyol/shared/rules/planner/routeFile';
import { sharedLink } from '@periyol/shared/rules/planner/visits';
import type { Route } from '@periyol/shared/schemas/route';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useToast } from '../../components/Toast';
import { useLinks } from '../../hooks/useLinks';
import type { SheetState } from '../../hooks/useSheet';
import { dotted } from '../../i18n/dotted';
import { useTranslation } from '../../i18n/useTranslation';
import { useSchedule } from '../../planner/usePlanning';
import { useWording } from '../../planner/useWording';
import { useServices } from '../../services/context';

const MIME_TYPES = { 'periyol.json': 'application/json', ics: 'text/calendar' };

export function ShareChoices({
  route,
  closeThen,
}: { route: Route } & Pick<SheetState<void>, 'closeThen'>): ReactNode {
  const { t } = useTranslation();
  const { loadAdapter, clock } = useServices();
  const wording = useWording();
  const links = useLinks();
  const toast = useToast();
  const days = useSchedule(route);
  const fitsCalendar = route.startDate !== null && allStops(route).length > 0;

  const asText = (): string => {
    const paragraphs = days.flatMap((day, dayIndex) => [
      `${wording.day(dayIndex, day.date)}\n${dotted(...wording.totals([day]))}`,
      ...day.visits.map((visit) =>
        [dotted(wording.span(visit), visit.name), sharedLink(visit)].filter(Boolean).join('\n'),
      ),
    ]);
    return [route.name, ...paragraphs].join('\n\n');
  };

  const shareFile = async (extension: keyof typeof MIME_TYPES): Promise<void> => {
    try {
      const text = extension === 'ics' ? writeCalendar(days, clock.now()) : writeRouteFile(route);
      const documents = await loadAdapter('documents');
      await documents.share({ name: routeFileName(route, extension), mimeType: MIME_TYPES[extension], text });
    } catch {
      toast({ message: t('planner.share.failed') });
    }
  };

  return (
    <Card>
      <ListRow
        icon="message-text-outline"
        title={t('planner.share.text')}
        caption={t('planner.share.textHint')}
        onPress={() => closeThen(() => links.shareText(asText()))}
      />
      <ListRow
        icon="file-send-outline"
        title={t('planner.share.file')}
        caption={t('planner.share.fileHint')}
        onPress={() => closeThen(() => void shareFile('periyol.json'))}
      />
      <ListRow
        icon="calendar-export-outline"
        title={t('planner.share.calendar')}
        caption={t(fitsCalendar ? 'planner.share.calendarHint' : 'planner.share.calendarNeeds')}
        disabled={!fitsCalendar}
        onPress={() => closeThen(() => void shareFile('ics'))}
      />
    </Card>
  );
}
