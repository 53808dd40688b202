import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, useAppTheme } from '@/theme';

import { AppText } from '../AppText';
import { useAnnouncement } from '../useAnnouncement';

export interface FieldProps {
  label: string;
  /** Keeps `label` as the control's accessible name only. */
  isLabelHidden?: boolean;
  isOptional?: boolean;
  hint?: string;
  /** A translated message, which replaces `hint`. */
  error?: string;
}

/** The label, hint and error around any form control. */
export function Field({
  label,
  isLabelHidden = false,
  isOptional = false,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <View style={styles.labelRow}>
          <AppText variant="captionStrong" style={styles.label}>
            {label}
          </AppText>
          {isOptional && (
            <AppText variant="caption" tone="muted">
              {t('common.optional')}
            </AppText>
          )}
        </View>
      )}
      {children}
      {error ? (
        <View style={styles.errorRow}>
          <CircleAlert size={16} color={colors.error} style={styles.errorIcon} />
          <AppText role="alert" variant="caption" tone="error" style={styles.error}>
            {error}
          </AppText>
        </View>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
  label: { flexShrink: 1 },
  errorRow: { flexDirection: 'row', gap: 6 },
  errorIcon: { marginTop: 1 },
  error: { flex: 1 },
});
