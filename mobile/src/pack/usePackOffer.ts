import { useQuery } from '@tanstack/react-query';
import { problemOf, type OnlineProblem } from '../api/problems';
import { queryClientOf } from '../api/queryClient';
import { useIsOnline } from '../api/useIsOnline';
import { useServices } from '../services/context';
import { useInstalledPack } from './installedPack';
import { sumOf } from './installPack';
import { latestPackQuery } from './packDownload';

const CHECK_EVERY_MS = 30 * 60_000;

interface PackOffer {
  /** What the server has beyond the installed pack. Undefined until it has said. */
  offer: { downloadBytes: number } | 'nothing new' | undefined;
  problem: OnlineProblem | null;
  check: () => void;
}

// Not useOnlineQuery, which needs the navigator that First run does not have.
export function usePackOffer(): PackOffer {
  const services = useServices();
  const installed = useInstalledPack()?.manifest.parts ?? [];
  const isOnline = useIsOnline();
  const { data, error, refetch } = useQuery(
    { ...latestPackQuery(services), enabled: isOnline, refetchInterval: CHECK_EVERY_MS },
    queryClientOf(services),
  );
  const newParts = data?.parts.filter(({ hash }) => !installed.some((part) => part.hash === hash));
  return {
    offer:
      newParts &&
      (newParts.length > 0 ? { downloadBytes: sumOf(newParts, (part) => part.sizeBytes) } : 'nothing new'),
    problem: problemOf(isOnline, error),
    check: () => void refetch(),
  };
}
