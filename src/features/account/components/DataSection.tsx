import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, Section, useToast } from '@/components';
import { SyncStatusRow } from '@/features/sync';
import { useAccount, useAppDispatch, usePreferences } from '@/store/hooks';
import { updatePreferences } from '@/store/preferencesSlice';

import { ExportRow } from './ExportRow';

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const account = useAccount();
  const { aiConsentUserId } = usePreferences();

  function withdrawAiConsent(): void {
    dispatch(updatePreferences({ aiConsentUserId: null }));
    showToast({ message: t('account.aiConsent.done') });
  }

  return (
    <Section title={t('account.data')}>
      <RowGroup>
        <SyncStatusRow />
        <ExportRow />
        {aiConsentUserId === account.id && (
          <ListRow
            icon={Sparkles}
            title={t('account.aiConsent.action')}
            subtitle={t('account.aiConsent.hint')}
            hasChevron={false}
            onPress={withdrawAiConsent}
          />
        )}
      </RowGroup>
    </Section>
  );
}
