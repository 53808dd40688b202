import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { Button, ButtonRow, Screen } from '@/components';

import { CardPreview } from './CardPreview';
import { MissingFactsBanner } from './MissingFactsBanner';
import { useCardSharing } from '../hooks/useCardSharing';
import { type CardFacts, createCardContent } from '../utils/cardContent';

export function ShareableCard({ facts, header }: { facts: CardFacts; header: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const cardRef = useRef<View>(null);
  const content = createCardContent(facts);
  const { imageExport, pdfExport } = useCardSharing(content, facts.pet.photoAttachmentId, cardRef);

  return (
    <Screen
      header={header}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon={ImageIcon}
            label={t('emergencyCard.shareImage')}
            isLoading={imageExport.isPending}
            isDisabled={pdfExport.isPending}
            onPress={imageExport.startExport}
          />
          <Button
            icon={FileText}
            label={t('emergencyCard.sharePdf')}
            isLoading={pdfExport.isPending}
            isDisabled={imageExport.isPending}
            onPress={pdfExport.startExport}
          />
        </ButtonRow>
      }
    >
      <MissingFactsBanner facts={facts} />
      <CardPreview ref={cardRef} pet={facts.pet} content={content} />
    </Screen>
  );
}
