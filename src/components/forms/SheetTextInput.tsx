import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useEffect, useState, type ComponentProps, type ReactElement } from 'react';

/**
 * The input inside a Sheet, which moves above the keyboard only for a BottomSheetTextInput.
 *
 * The sheet's portal forwards props in an effect, so `value` arrives one render after the keystroke. A controlled input
 * would revert in between, dropping characters and moving the caret. `pendingText` covers that one render.
 */
export function SheetTextInput({
  value,
  onChangeText,
  ...inputProps
}: ComponentProps<typeof BottomSheetTextInput>): ReactElement {
  const [pendingText, setPendingText] = useState<string | null>(null);

  useEffect(() => {
    if (pendingText !== null) {
      // eslint-disable-next-line react-hooks/set-state-in-effect -- Must be batched with the portal's own effect.
      setPendingText(null);
    }
  }, [pendingText]);

  function handleChangeText(text: string): void {
    setPendingText(text);
    onChangeText?.(text);
  }

  return (
    <BottomSheetTextInput
      {...inputProps}
      value={value === undefined ? undefined : (pendingText ?? value)}
      onChangeText={handleChangeText}
    />
  );
}
