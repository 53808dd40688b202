import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/AppServices';
import type { PickedFile } from '@/services/database/attachments';
import { type PhotoSource, pickPhoto } from '@/services/photos';

import { useConfirm } from './overlays/ConfirmProvider';
import { useToast } from './overlays/ToastProvider';

/** Returns `requestPhoto`, which explains a denied permission or a failure itself and then resolves to null. */
export function usePhotoPicker(): (source: PhotoSource) => Promise<PickedFile | null> {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const confirm = useConfirm();
  const showToast = useToast();

  async function offerSettings(): Promise<void> {
    const shouldOpenSettings = await confirm({
      title: t('photos.deniedTitle'),
      message: t('photos.deniedMessage'),
      confirmLabel: t('common.openSettings'),
    });
    if (shouldOpenSettings) await openSystemSettings();
  }

  return async function requestPhoto(source) {
    try {
      const result = await pickPhoto(source);
      if (result.status === 'picked') return result.file;
      if (result.status === 'denied') await offerSettings();
    } catch {
      showToast({ message: t('photos.failed'), tone: 'error' });
    }
    return null;
  };
}
