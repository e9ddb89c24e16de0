import { useToast } from '../components/Toast';
import { useTranslation } from '../i18n/useTranslation';
import { useServices } from '../services/context';

interface Links {
  open: (url: string) => void;
  openAppSettings: () => void;
  shareText: (text: string) => void;
  copy: (text: string) => void;
}

/** Hands things to other apps, and tells the user when that fails. */
export function useLinks(): Links {
  const { device, loadAdapter } = useServices();
  const toast = useToast();
  const { t } = useTranslation();
  const failed = (): void => toast({ message: t('common.couldNotOpen') });
  return {
    open: (url) => void device.links.open(url).catch(failed),
    openAppSettings: () => void device.links.openAppSettings().catch(failed),
    shareText: (text) => void device.links.shareText(text).catch(failed),
    copy: (text) =>
      void loadAdapter('clipboard')
        .then((clipboard) => clipboard.copy(text))
        .catch(() => false)
        .then((copied) => toast({ message: t(copied ? 'common.copied' : 'common.couldNotCopy') })),
  };
}
