import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { EmptyState } from '@/components';

import type { CameraErrorStatus } from '../hooks/useCameraAccess';

const MIN_REGULAR_WINDOW_HEIGHT = 760;

interface CameraNoticeProps {
  errorStatus: CameraErrorStatus;
  onResolve: () => unknown;
}

export function CameraNotice({ errorStatus, onResolve }: CameraNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        isCompact={windowHeight < MIN_REGULAR_WINDOW_HEIGHT}
        mood={errorStatus === 'undetermined' ? 'searching' : 'sleepy'}
        title={t(`scanner.camera.${errorStatus}.title`)}
        message={t(`scanner.camera.${errorStatus}.message`)}
        action={{ label: t(`scanner.camera.${errorStatus}.action`), onPress: onResolve }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
