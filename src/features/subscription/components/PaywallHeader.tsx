import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, IconButton, Mascot } from '@/components';
import { spacing } from '@/theme';

const MAX_MASCOT_SIZE = 132;

export function PaywallHeader({ title, messages }: { title: string; messages: string[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { height: windowHeight } = useWindowDimensions();

  return (
    <View style={styles.header}>
      <View style={styles.closeButton}>
        <IconButton icon={X} label={t('common.close')} onPress={navigation.goBack} />
      </View>
      <Mascot mood="happy" size={Math.min(MAX_MASCOT_SIZE, Math.round(windowHeight / 6.5))} />
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <View>
        {messages.map((message) => (
          <AppText key={message} tone="muted" align="center">
            {message}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.md },
  closeButton: { position: 'absolute', top: spacing.sm, left: 0 },
});
