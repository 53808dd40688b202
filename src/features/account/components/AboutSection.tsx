import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import Copy from 'lucide-react-native/icons/copy';
import Database from 'lucide-react-native/icons/database';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, Section, useOpenUrl, useToast } from '@/components';
import { OPEN_DATA_URL } from '@/domain/openData';
import { useAppTheme } from '@/theme';

const TRAILING_ICON_SIZE = 18;

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const showToast = useToast();
  const openUrl = useOpenUrl();
  const version = Constants.expoConfig?.version ?? '';

  async function copyVersion(): Promise<void> {
    await setStringAsync(version);
    showToast({ message: t('account.versionCopied') });
  }

  return (
    <Section title={t('account.about')}>
      <RowGroup>
        <ListRow
          icon={ShieldCheck}
          tone="neutral"
          title={t('legal.titles.privacy')}
          onPress={() => navigation.navigate('LegalDocument', { document: 'privacy' })}
        />
        <ListRow
          icon={FileText}
          tone="neutral"
          title={t('legal.titles.terms')}
          onPress={() => navigation.navigate('LegalDocument', { document: 'terms' })}
        />
        <ListRow
          icon={Database}
          tone="neutral"
          title={t('account.dataCredit')}
          subtitle={t('account.dataCreditHint')}
          trailing={<ExternalLink size={TRAILING_ICON_SIZE} color={colors.onSurfaceVariant} />}
          hasChevron={false}
          onPress={() => openUrl(OPEN_DATA_URL)}
        />
        <ListRow
          icon={Info}
          tone="neutral"
          title={t('account.version', { version })}
          aria-label={t('account.copyVersion', { version })}
          trailing={<Copy size={TRAILING_ICON_SIZE} color={colors.onSurfaceVariant} />}
          hasChevron={false}
          onPress={copyVersion}
        />
      </RowGroup>
    </Section>
  );
}
