import { copyRoute } from '@periyol/shared/rules/planner/newRoute';
import { readRouteFile, type RouteFileFault } from '@periyol/shared/rules/planner/routeFile';
import { MAX_ROUTE_FILE_BYTES } from '@periyol/shared/rules/planner/routeLimits';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useToast } from '../../components/Toast';
import { useTranslation } from '../../i18n/useTranslation';
import { useRouteActions } from '../../planner/useRoutes';
import { useServices } from '../../services/context';

type Fault = RouteFileFault | 'unreadable';

export function OpenRouteFile(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { loadAdapter } = useServices();
  const routes = useRouteActions();
  const toast = useToast();
  const [fault, setFault] = useState<Fault | null>(null);

  async function openFile(): Promise<Fault | null> {
    const file = await (await loadAdapter('documents')).pick();
    if (!file) return null;
    if (file.sizeBytes > MAX_ROUTE_FILE_BYTES) return 'tooLarge';
    const read = readRouteFile(await file.readText());
    if ('fault' in read) return read.fault;

    const { id } = routes.add((stamps) => copyRoute(read.route, stamps));
    navigation.navigate('RouteEditor', { id });
    toast({ message: t('planner.file.opened') });
    return null;
  }

  return (
    <>
      {fault && (
        <Notice
          tone="danger"
          icon="alert-outline"
          title={t(`planner.file.${fault}`)}
          detail={t('planner.file.unchanged')}
        />
      )}
      <ListRow
        icon="file-import-outline"
        title={t('planner.file.open')}
        caption={t('planner.file.openHint')}
        onPress={() => void openFile().then(setFault, () => setFault('unreadable'))}
      />
    </>
  );
}
