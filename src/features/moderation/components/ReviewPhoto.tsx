import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { RemotePhoto } from '@/features/submissions';
import { spacing } from '@/theme';

/** The status bar, the header and the footer. */
const RESERVED_HEIGHT = 200;
const HEIGHT_FRACTION = 0.42;
const MIN_HEIGHT = 96;

/** Stays above the scrolling text. It shrinks with the keyboard, and hides if the field would have no room. */
export function ReviewPhoto({ submissionId }: { submissionId: string }): ReactElement {
  const { height: windowHeight } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const height = Math.round((windowHeight - keyboardHeight - RESERVED_HEIGHT) * HEIGHT_FRACTION);

  return (
    <View style={[styles.container, height < MIN_HEIGHT && styles.hidden]}>
      <RemotePhoto submissionId={submissionId} height={Math.max(height, MIN_HEIGHT)} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  hidden: { display: 'none' },
});
