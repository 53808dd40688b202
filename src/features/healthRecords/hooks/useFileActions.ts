import { useTranslation } from 'react-i18next';

import { useToast } from '@/components';
import { useServices } from '@/services/AppServices';
import type { PickedFile } from '@/services/database/attachments';

import { getSharedFileName } from '../utils/getSharedFileName';

type FileAction = 'openFile' | 'shareFile';

/** Each action hands a file to the system, and shows a failure as a toast. */
export function useFileActions(): Record<FileAction, (file: PickedFile) => Promise<void>> {
  const { t } = useTranslation();
  const { documents } = useServices();
  const showToast = useToast();

  async function runAction(action: FileAction, file: PickedFile): Promise<void> {
    try {
      await documents[action]({ uri: file.uri, fileName: getSharedFileName(file), mimeType: file.mimeType });
    } catch {
      showToast({ message: t('healthRecords.files.failed'), tone: 'error' });
    }
  }

  return { openFile: (file) => runAction('openFile', file), shareFile: (file) => runAction('shareFile', file) };
}
