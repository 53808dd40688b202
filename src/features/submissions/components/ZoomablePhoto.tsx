import { Image } from 'expo-image';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { IconButton } from '@/components';
import { radii, spacing, useAppTheme } from '@/theme';

import { useZoom } from '../hooks/useZoom';

export function ZoomablePhoto({ uri, height }: { uri: string; height: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [width, setWidth] = useState(0);
  const [aspectRatio, setAspectRatio] = useState(1);
  const { gesture, animatedStyle, isZoomed, toggleZoom } = useZoom({ width, height }, aspectRatio);

  return (
    <View
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.frame, { height, backgroundColor: colors.surfaceVariant, borderColor: colors.outlineVariant }]}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.photo, animatedStyle]}>
            <Image
              accessible
              accessibilityLabel={t('submissions.photo.label')}
              source={{ uri }}
              contentFit="contain"
              // Small print must stay sharp when it is enlarged.
              allowDownscaling={false}
              cachePolicy="none"
              onLoad={({ source }) => setAspectRatio(source.width / source.height)}
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.control}>
        <IconButton
          icon={isZoomed ? ZoomOut : ZoomIn}
          label={t(isZoomed ? 'submissions.photo.zoomOut' : 'submissions.photo.zoomIn')}
          onPress={toggleZoom}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.card, borderWidth: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  photo: { flex: 1, pointerEvents: 'none' },
  control: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
