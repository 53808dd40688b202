import { useTranslation } from 'react-i18next';

import { useToast } from '@/components';
import { MAX_ATTACHMENT_BYTES } from '@/domain/limits';
import type { PickedFile } from '@/services/database/attachments';
import { pickDocument } from '@/services/documentPicker';

const MAX_ATTACHMENT_MEGABYTES = MAX_ATTACHMENT_BYTES / 1024 ** 2;

/** Returns `requestDocument`, which explains a refusal or a failure itself and then resolves to null. */
export function useDocumentPicker(): () => Promise<PickedFile | null> {
  const { t } = useTranslation();
  const showToast = useToast();

  return async function requestDocument() {
    try {
      const result = await pickDocument();
      if (result.status === 'picked') return result.file;
      if (result.status === 'cancelled') return null;
      const message = t(`healthRecords.files.${result.status}`, {
        fileName: result.fileName,
        max: MAX_ATTACHMENT_MEGABYTES,
      });
      showToast({ message, tone: 'error' });
    } catch {
      showToast({ message: t('healthRecords.files.failed'), tone: 'error' });
    }
    return null;
  };
}
