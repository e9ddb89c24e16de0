import type { FileSlice } from '@periyol/shared/client/transport';
import type { PackManifest } from '@periyol/shared/schemas/pack';
import { createStore } from 'zustand/vanilla';
import { queryClientOf } from '../api/queryClient';
import { apiOf } from '../api/useApi';
import type { Services } from '../services/createServices';
import { perApp } from '../services/perApp';
import { installedPackOf } from './installedPack';
import { installPack, type PackProgress } from './installPack';
import { removeAllBut } from './packFolder';
import { packStore } from './packStore';

export type DownloadState =
  | { status: 'idle' }
  | { status: 'running' | 'paused'; progress?: PackProgress }
  | { status: 'failed'; progress?: PackProgress; error: unknown };

export function latestPackQuery(services: Services): {
  queryKey: string[];
  queryFn: () => Promise<PackManifest>;
} {
  return { queryKey: ['pack', 'latest'], queryFn: () => apiOf(services).pack.latest() };
}

/** The one download, which goes on while the visitor moves between screens. */
export const packDownloadOf = perApp((services) => {
  const record = services.stores.open(packStore);
  const queries = queryClientOf(services);
  const state = createStore<DownloadState>(() => ({ status: 'idle' }));
  let attempt = new AbortController();
  let finished = Promise.resolve();
  let isWakingUp = false;

  function readPart(hash: string, start: number, end: number): Promise<FileSlice> {
    return queries.fetchQuery({
      queryKey: ['pack', 'chunk', hash, start],
      queryFn: () => apiOf(services).pack.readPart(hash, start, end),
      gcTime: 0,
    });
  }

  async function run(signal: AbortSignal): Promise<void> {
    isWakingUp = false;
    try {
      await installPack(await queries.fetchQuery(latestPackQuery(services)), {
        files: await services.loadAdapter('packFiles'),
        server: { readPart },
        record,
        onProgress(progress) {
          if (signal.aborted) throw new Error('Paused');
          isWakingUp = false;
          state.setState({ progress });
        },
        onSwapped: () => installedPackOf(services).reopen(),
      });
      state.setState({ status: 'idle' }, true);
    } catch (error) {
      if (signal.aborted) return;
      if (isWakingUp) return run(signal);
      state.setState({ status: 'failed', error });
    }
  }

  const setWanted = (wanted: boolean): Promise<boolean> => record.update((saved) => ({ ...saved, wanted }));

  function start(): void {
    if (state.getState().status === 'running') return;
    state.setState({ status: 'running' });
    const { signal } = (attempt = new AbortController());
    finished = Promise.all([finished, setWanted(true)]).then(() => run(signal));
  }

  function resumeIfWanted(): void {
    void record.loaded.then(() => record.state.getState().wanted && start());
  }

  /** iOS reports a request that died during suspension only after it has said that the app is back. */
  function wakeUp(): void {
    isWakingUp = true;
    resumeIfWanted();
  }

  function pause(): void {
    attempt.abort();
    if (state.getState().status === 'running') void queries.cancelQueries({ queryKey: ['pack'] });
    state.setState({ status: 'paused' });
    void setWanted(false);
  }

  /** Gives the download up, and runs `clear` when nothing else is writing to the pack's folder. */
  function abandon(clear: () => Promise<void>): Promise<void> {
    pause();
    state.setState({ status: 'idle' }, true);
    const cleared = finished.then(clear);
    finished = cleared.catch(() => undefined);
    return cleared;
  }

  function cancel(): void {
    // Whatever cannot be removed now goes before the next download.
    abandon(async () =>
      removeAllBut(await services.loadAdapter('packFiles'), record.state.getState().installed?.parts ?? []),
    ).catch(() => undefined);
  }

  return { state, start, resumeIfWanted, wakeUp, pause, cancel, abandon };
});
