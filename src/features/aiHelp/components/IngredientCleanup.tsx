import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Banner, Button, Sheet } from '@/components';
import { joinDetails } from '@/domain/text';
import { formatList } from '@/i18n/format';
import { useAccount } from '@/store/hooks';

import { AiErrorBanner } from './AiErrorBanner';
import { type CleanupOutcome, useIngredientCleanup } from '../hooks/useIngredientCleanup';

function OutcomeContent({ outcome }: { outcome: CleanupOutcome }): ReactElement {
  const { t } = useTranslation();
  switch (outcome.kind) {
    case 'cleaned':
      return (
        <>
          <AppText>{outcome.cleanedText}</AppText>
          <Banner tone="success" icon={ShieldCheck} message={t('aiHelp.cleanup.verified')} />
        </>
      );
    case 'lostTerms':
      return <Banner tone="error" message={t('aiHelp.cleanup.lostTerms', { terms: formatList(outcome.labels) })} />;
    case 'unverifiable':
      return <Banner tone="error" message={t('aiHelp.cleanup.unverifiable')} />;
    case 'noList':
      return <Banner tone="warning" message={t('aiHelp.cleanup.noList')} />;
    case 'failed':
      return <AiErrorBanner error={outcome.error} fallbackMessage={t('aiHelp.cleanup.fallback')} />;
  }
}

/** Offers to clean the ingredient list in the Formik field `name`. The field changes only after a confirmation. */
export function IngredientCleanup({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  const { isPro } = useAccount();
  const { outcome, canClean, isCleaning, cleanText, acceptText, dismissOutcome } = useIngredientCleanup(name);
  const isCleaned = outcome?.kind === 'cleaned';

  return (
    <>
      <Button
        variant="tonal"
        size="compact"
        icon={Sparkles}
        label={joinDetails([t('aiHelp.cleanup.action'), !isPro && t('allergies.pro')])}
        isDisabled={!canClean}
        isLoading={isCleaning}
        onPress={cleanText}
      />
      {outcome && (
        <Sheet
          isVisible
          title={t(isCleaned ? 'aiHelp.cleanup.title' : 'aiHelp.cleanup.unchangedTitle')}
          onClose={dismissOutcome}
        >
          <OutcomeContent outcome={outcome} />
          {isCleaned && <Button label={t('aiHelp.cleanup.accept')} onPress={() => acceptText(outcome.cleanedText)} />}
          <Button variant="secondary" label={t('aiHelp.cleanup.dismiss')} onPress={dismissOutcome} />
        </Sheet>
      )}
    </>
  );
}
