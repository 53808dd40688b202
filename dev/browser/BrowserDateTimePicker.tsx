import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, type DateTimePickerProps } from '@/components';
import { fontFamilies, radii, spacing, useAppTheme } from '@/theme';

/** Stands in for NativeDateTimePicker. Playwright fills the `date-time-input` test id, then presses Done. */
export function BrowserDateTimePicker({
  mode,
  title,
  value,
  minDate,
  maxDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useAppTheme();
  const inputRef = useRef<HTMLInputElement>(null);

  function handleConfirm(): void {
    if (inputRef.current?.reportValidity()) {
      onConfirm(inputRef.current.value);
    }
  }

  return (
    <Sheet isVisible title={title} onClose={onCancel} isContentDraggable={false}>
      <input
        ref={inputRef}
        data-testid="date-time-input"
        aria-label={title}
        type={mode}
        required
        defaultValue={value}
        min={minDate}
        max={maxDate}
        style={{
          padding: spacing.lg,
          border: `1px solid ${colors.outlineVariant}`,
          borderRadius: radii.input,
          outlineColor: colors.primary,
          background: colors.surface,
          color: colors.onSurface,
          colorScheme: isDark ? 'dark' : 'light',
          fontFamily: fontFamilies.medium,
          fontSize: 16,
        }}
      />
      <Button label={t('common.done')} onPress={handleConfirm} />
    </Sheet>
  );
}
