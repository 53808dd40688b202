import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { TextInput, View, type LayoutChangeEvent } from 'react-native';

import { spacing } from '@/theme';

/** A tall sheet shrinks to fit above the keyboard. This keeps its focused input visible, which iOS does not do. */
export function SheetScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  function scrollToFocusedInput(event: LayoutChangeEvent): void {
    if (!contentRef.current) return;
    const viewportHeight = event.nativeEvent.layout.height;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = top + height + spacing.xxxl - viewportHeight;
      if (offset > 0) scrollRef.current?.scrollTo({ y: offset, animated: false });
    });
  }

  return (
    <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" onLayout={scrollToFocusedInput}>
      <View ref={contentRef} collapsable={false}>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}
