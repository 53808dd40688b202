import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Chevron } from '@/components';
import { UserAvatar } from '@/features/household';
import { useAccount } from '@/store/hooks';

export function AccountCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName, email, phoneNumber } = useAccount();

  return (
    <Card tint="purple" onPress={() => navigation.navigate('AccountEditor')} style={styles.card}>
      <UserAvatar name={displayName} isLarge />
      <View style={styles.text}>
        <AppText variant="section">{displayName}</AppText>
        <AppText variant="caption" tone="muted">
          {email}
        </AppText>
        <AppText variant={phoneNumber ? 'caption' : 'captionStrong'} tone={phoneNumber ? 'muted' : 'primary'}>
          {phoneNumber ?? t('account.addPhoneNumber')}
        </AppText>
      </View>
      <Chevron />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: 1 },
});
