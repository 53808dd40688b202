import { Image } from 'expo-image';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { radii, spacing, useAppTheme } from '@/theme';

import { useZoom } from './useZoom';
import { IconButton } from '../IconButton';

interface ZoomablePhotoProps {
  uri: string;
  /** The accessible name. */
  label: string;
  /** Omit it to fill the parent. */
  height?: number;
}

export function ZoomablePhoto({ uri, label, height }: ZoomablePhotoProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [frameSize, setFrameSize] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState(1);
  const { gesture, animatedStyle, isZoomed, toggleZoom } = useZoom(frameSize, aspectRatio);

  return (
    <View
      onLayout={(event) => setFrameSize(event.nativeEvent.layout)}
      style={[
        styles.frame,
        height ? { height } : styles.fill,
        { backgroundColor: colors.surfaceVariant, borderColor: colors.outlineVariant },
      ]}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.photo, animatedStyle]}>
            <Image
              accessible
              accessibilityLabel={label}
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
          label={t(isZoomed ? 'photos.zoomOut' : 'photos.zoomIn')}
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
