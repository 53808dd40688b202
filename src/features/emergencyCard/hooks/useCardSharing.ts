import { skipToken } from '@reduxjs/toolkit/query';
import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { type DocumentExport, useDocumentExport } from '@/components';
import { useGetPhotoDataUriQuery } from '@/store/documentsApi';

import type { CardContent } from '../utils/cardContent';
import { renderCardHtml } from '../utils/renderCardHtml';

interface CardSharing {
  imageExport: DocumentExport;
  pdfExport: DocumentExport;
}

export function useCardSharing(
  content: CardContent,
  photoAttachmentId: string | null,
  cardRef: RefObject<View | null>,
): CardSharing {
  const { t } = useTranslation();
  const { currentData: photoUri } = useGetPhotoDataUriQuery(photoAttachmentId ?? skipToken);
  const baseName = t('emergencyCard.fileName', { name: content.title });

  const imageExport = useDocumentExport(async (documents) => {
    // On iOS, `tmpfile` yields a path without a scheme, and the default renderer can fail on a very tall view.
    const text = await captureRef(cardRef, { format: 'png', result: 'base64', useRenderInContext: true });
    await documents.shareText({ text, encoding: 'base64', fileName: `${baseName}.png`, mimeType: 'image/png' });
  });
  const pdfExport = useDocumentExport((documents) =>
    documents.sharePdf({ html: renderCardHtml(content, photoUri), fileName: `${baseName}.pdf` }),
  );

  return { imageExport, pdfExport };
}
