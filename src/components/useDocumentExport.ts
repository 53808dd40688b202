import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/AppServices';
import type { DocumentService } from '@/services/documents/DocumentService';

import { useToast } from './overlays/ToastProvider';

export interface DocumentExport {
  isPending: boolean;
  startExport: () => Promise<void>;
}

/** Tracks a call of `shareDocument`, and shows its failure as a toast. */
export function useDocumentExport(shareDocument: (documents: DocumentService) => Promise<void>): DocumentExport {
  const { t } = useTranslation();
  const { documents } = useServices();
  const showToast = useToast();
  const [isPending, setIsPending] = useState(false);

  async function startExport(): Promise<void> {
    setIsPending(true);
    try {
      await shareDocument(documents);
    } catch {
      showToast({ tone: 'error', message: t('errors.device') });
    }
    setIsPending(false);
  }

  return { isPending, startExport };
}
