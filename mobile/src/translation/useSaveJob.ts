import type { TranslationJob } from '@periyol/shared/schemas/translationJob';
import { useServices } from '../services/context';
import { translationsStore, withJob } from '../stores/translations';
import { useStoreUpdate } from '../stores/useStored';

type NewJob = Pick<TranslationJob, 'kind' | 'sourceText' | 'sourceLang' | 'targetLang'> &
  Partial<TranslationJob>;

export function useSaveJob(): (job: NewJob) => TranslationJob {
  const { clock, device } = useServices();
  const update = useStoreUpdate(translationsStore);
  return (fields) => {
    const job = {
      id: device.system.newId(),
      createdAt: clock.now().toISOString(),
      translation: null,
      dishes: [],
      ...fields,
    };
    void update((jobs) => withJob(jobs, job));
    return job;
  };
}
