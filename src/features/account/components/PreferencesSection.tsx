import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup, Section } from '@/components';
import { useAppDispatch, usePreferences } from '@/store/hooks';
import { updatePreferences } from '@/store/preferencesSlice';

import { PreferenceRow } from './PreferenceRow';

// Each language is named in itself, so that a user can find it whichever one is active.
const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'de', label: 'Deutsch' },
] as const;

export function PreferencesSection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const preferences = usePreferences();
  const systemOption = { value: 'system', label: t('account.system'), subtitle: t('account.systemHint') } as const;

  return (
    <Section title={t('account.preferences')}>
      <RowGroup>
        <PreferenceRow
          icon={SunMoon}
          title={t('account.appearance')}
          value={preferences.appearance}
          options={[
            systemOption,
            { value: 'light', label: t('account.light') },
            { value: 'dark', label: t('account.dark') },
          ]}
          onSelect={(appearance) => dispatch(updatePreferences({ appearance }))}
        />
        <PreferenceRow
          icon={Languages}
          title={t('account.language')}
          value={preferences.language}
          options={[systemOption, ...LANGUAGE_OPTIONS]}
          onSelect={(language) => dispatch(updatePreferences({ language }))}
        />
        <PreferenceRow
          icon={Weight}
          title={t('account.weightUnit')}
          value={preferences.weightUnit}
          options={[
            { value: 'kg', label: t('account.kg') },
            { value: 'lb', label: t('account.lb') },
          ]}
          onSelect={(weightUnit) => dispatch(updatePreferences({ weightUnit }))}
        />
      </RowGroup>
    </Section>
  );
}
