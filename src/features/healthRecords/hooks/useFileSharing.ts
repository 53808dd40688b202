import { useTranslation } from 'react-i18next';

import { useToast } from '@/components';
import { useServices } from '@/services/AppServices';
import type { PickedFile } from '@/services/database/attachments';

import { getSharedFileName } from '../utils/getSharedFileName';

/** Returns `shareFile`, which hands a file to the system's share sheet to be opened, saved or sent. */
export function useFileSharing(): (file: PickedFile) => Promise<void> {
  const { t } = useTranslation();
  const { documents } = useServices();
  const showToast = useToast();

  return async function shareFile(file) {
    try {
      await documents.shareFile({ uri: file.uri, fileName: getSharedFileName(file), mimeType: file.mimeType });
    } catch {
      showToast({ message: t('healthRecords.files.failed'), tone: 'error' });
    }
  };
}
