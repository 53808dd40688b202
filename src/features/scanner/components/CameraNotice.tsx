import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { EmptyState } from '@/components';

import type { CameraObstacle } from '../hooks/useCameraAccess';

const MIN_REGULAR_WINDOW_HEIGHT = 760;

interface CameraNoticeProps {
  obstacle: CameraObstacle;
  onResolve: () => unknown;
}

export function CameraNotice({ obstacle, onResolve }: CameraNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        isCompact={windowHeight < MIN_REGULAR_WINDOW_HEIGHT}
        mood={obstacle === 'undetermined' ? 'searching' : 'sleepy'}
        title={t(`scanner.camera.${obstacle}.title`)}
        message={t(`scanner.camera.${obstacle}.message`)}
        action={{ label: t(`scanner.camera.${obstacle}.action`), onPress: onResolve }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
