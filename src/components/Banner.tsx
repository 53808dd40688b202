import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getToneColors, radii, sizes, spacing, useAppTheme, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { TONE_ICONS } from './toneIcons';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: ButtonAction;
}

export function Banner({
  message,
  title,
  tone = 'primary',
  icon: Icon = TONE_ICONS[tone],
  action,
}: BannerProps): ReactElement {
  const { foreground, background } = getToneColors(useAppTheme().colors, tone);
  const isAlert = tone === 'error' || tone === 'warning';
  useAnnouncement(tone === 'error' ? message : undefined);

  return (
    <View style={[styles.banner, { backgroundColor: background }]}>
      <Icon size={sizes.icon} color={foreground} />
      <View style={styles.content}>
        <View accessible role={isAlert ? 'alert' : 'status'} style={styles.text}>
          {title ? (
            <AppText variant="row" tone={tone}>
              {title}
            </AppText>
          ) : null}
          <AppText variant="caption" tone={tone}>
            {message}
          </AppText>
        </View>
        {action && <Button {...action} variant="secondary" size="compact" style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg, borderRadius: radii.input },
  content: { flex: 1, gap: spacing.md },
  text: { justifyContent: 'center', gap: 2, minHeight: sizes.icon },
  action: { alignSelf: 'flex-start' },
});
