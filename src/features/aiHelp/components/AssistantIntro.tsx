import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Mascot, type MascotMood, useAnnouncement } from '@/components';
import { spacing } from '@/theme';

const MASCOT_SIZE = 72;

interface AssistantIntroProps {
  mood: MascotMood;
  title: string;
  message: string;
}

export function AssistantIntro({ mood, title, message }: AssistantIntroProps): ReactElement {
  useAnnouncement(title);

  return (
    <Card tint="purple" style={styles.card}>
      <View style={styles.text}>
        <AppText role="heading" variant="section">
          {title}
        </AppText>
        <AppText variant="caption" tone="muted">
          {message}
        </AppText>
      </View>
      <Mascot mood={mood} size={MASCOT_SIZE} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: spacing.xs },
});
