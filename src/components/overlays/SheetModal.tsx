import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing, useAppTheme } from '@/theme';

import { SheetOpenContext } from './SheetOpenContext';
import { ToastDismissalContext } from './ToastProvider';

// The library's own backdrop, background and handle have untranslated accessibility labels.
function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={styles.layer}>
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        style={[props.style, { backgroundColor: colors.backdrop }]}
      />
    </View>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

function Handle(): ReactElement {
  const { colors } = useAppTheme();
  return <View style={[styles.handle, { backgroundColor: colors.outline }]} />;
}

function Container({ children }: PropsWithChildren): ReactElement {
  return (
    <View aria-modal style={styles.layer}>
      {children}
    </View>
  );
}

interface SheetModalProps {
  onClose: () => void;
  isContentDraggable: boolean;
  children: ReactNode;
}

/** Opens when it mounts. When it unmounts, the library animates the last rendered content out. */
export function SheetModal({ onClose, isContentDraggable, children }: SheetModalProps): ReactElement {
  const { colors, isDark } = useAppTheme();
  const modalRef = useRef<BottomSheetModal>(null);
  const isOpenRef = useRef(true);
  const { height: windowHeight } = useWindowDimensions();
  const topInset = useSafeAreaInsets().top + spacing.lg;
  const dismissToast = useContext(ToastDismissalContext);

  useEffect(() => dismissToast?.(), [dismissToast]);

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    const modal = modalRef.current;
    isOpenRef.current = true;
    Keyboard.dismiss();
    modal?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => {
      isOpenRef.current = false;
      subscription.remove();
      // Without this call, a modal that unmounts before its opening animation starts stays in the portal.
      modal?.dismiss();
    };
  }, []);

  function handleDismiss(): void {
    // onDismiss also fires after an unmount, when the owner may already have opened another sheet.
    if (isOpenRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={topInset}
      maxDynamicContentSize={windowHeight - topInset}
      keyboardBlurBehavior="restore"
      enableContentPanningGesture={isContentDraggable}
      enableBlurKeyboardOnGesture
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      containerComponent={Container}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      backgroundStyle={{ backgroundColor: isDark ? colors.surface : colors.background }}
      handleComponent={Handle}
    >
      <SheetOpenContext value={isOpenRef}>{children}</SheetOpenContext>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  background: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet, pointerEvents: 'none' },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: 10,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    opacity: 0.5,
  },
});
