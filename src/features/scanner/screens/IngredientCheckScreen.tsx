import Keyboard from 'lucide-react-native/icons/keyboard';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, LoadingState, NavigationHeader, Screen } from '@/components';
import type { ScreenProps } from '@/types/navigation';

import { IngredientCheckForm } from '../components/IngredientCheckForm';
import { useTextRecognition } from '../hooks/useTextRecognition';

export function IngredientCheckScreen({ navigation, route }: ScreenProps<'IngredientCheck'>): ReactElement {
  const { t } = useTranslation();
  const { photoUri, barcode } = route.params ?? {};
  const { status, text } = useTextRecognition(photoUri);
  const [isTyping, setIsTyping] = useState(false);

  if (status === 'done' || isTyping) {
    return <IngredientCheckForm recognizedText={text} photoUri={photoUri} barcode={barcode} />;
  }
  return (
    <Screen header={<NavigationHeader title={t('scanner.check.title')} />}>
      {status === 'reading' ? (
        <LoadingState message={t('scanner.check.reading')} />
      ) : (
        <EmptyState
          mood={status === 'failed' ? 'worried' : 'searching'}
          title={t(`scanner.check.${status}.title`)}
          message={t(`scanner.check.${status}.message`)}
          action={{ label: t('scanner.typeList'), icon: Keyboard, onPress: () => setIsTyping(true) }}
          secondaryAction={{
            label: t('scanner.check.retake'),
            onPress: () => navigation.popTo('Scanner', { mode: 'ingredients', barcode }),
          }}
        />
      )}
    </Screen>
  );
}
