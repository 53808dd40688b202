import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, StyleSheet, View } from 'react-native';

import { AppText, Button, IconButton, useToast } from '@/components';
import { formatLocalDate, formatLocalTime } from '@/domain/dates';
import { formatDisplayDate, formatDisplayTime } from '@/i18n/format';
import type { Household } from '@/store/householdApi';
import { radii, sizes, spacing, useAppTheme } from '@/theme';

/** A valid invite code with its expiry, and the buttons that share and copy it. */
export function InviteCode({ household }: { household: Household }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const showToast = useToast();
  const characters = [...household.inviteCode];
  const expiresAt = new Date(household.inviteExpiresAt);

  async function shareCode(): Promise<void> {
    try {
      await Share.share({ message: t('household.invite.invitation', { code: household.inviteCode }) });
    } catch {
      showToast({ message: t('common.errorMessage'), tone: 'error' });
    }
  }

  async function copyCode(): Promise<void> {
    await setStringAsync(household.inviteCode);
    showToast({ message: t('household.invite.copied') });
  }

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('household.invite.codeLabel', { code: characters.join(' ') })}
        style={styles.code}
      >
        {characters.map((character, index) => (
          <View key={index} style={[styles.cell, { backgroundColor: colors.primaryContainer }]}>
            <AppText variant="heading" tone="primary">
              {character}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="caption" tone="muted" align="center">
        {t('household.invite.expiry', {
          date: formatDisplayDate(formatLocalDate(expiresAt), 'weekday'),
          time: formatDisplayTime(formatLocalTime(expiresAt)),
        })}
      </AppText>
      <View style={styles.actions}>
        <Button icon={Share2} label={t('household.invite.share')} onPress={shareCode} style={styles.shareButton} />
        <IconButton icon={Copy} label={t('household.invite.copy')} onPress={copyCode} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  code: { flexDirection: 'row', gap: 6 },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: sizes.row, borderRadius: radii.tile },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  shareButton: { flex: 1 },
});
