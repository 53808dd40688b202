import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, EmptyState } from '@/components';
import { getAllergenKey } from '@/domain/allergenChoices';
import type { Pet } from '@/domain/records';
import { formatAllergy, formatInlineLabel } from '@/i18n/allergens';
import { formatList } from '@/i18n/format';

import { AssistantIntro } from './AssistantIntro';
import { ProposalCard } from './ProposalCard';
import type { ProposalReview } from '../hooks/useAllergenAssistant';
import type { Proposal } from '../utils/resolveProposals';

interface ProposalListProps {
  pet: Pet;
  reviews: ProposalReview[];
  knownProposals: Proposal[];
  onSkipChange: (proposal: Proposal, isSkipped: boolean) => void;
}

export function ProposalList({ pet, reviews, knownProposals, onSkipChange }: ProposalListProps): ReactElement {
  const { t } = useTranslation();
  const knownLabels = knownProposals.map((proposal) => formatInlineLabel(formatAllergy(proposal)));

  return (
    <>
      {reviews.length > 0 ? (
        <AssistantIntro
          mood="searching"
          title={t('aiHelp.proposals.title', { count: reviews.length })}
          message={t('aiHelp.proposals.message')}
        />
      ) : (
        <EmptyState
          isCompact
          mood="searching"
          title={t('aiHelp.proposals.emptyTitle')}
          message={t('aiHelp.proposals.emptyMessage')}
        />
      )}
      {reviews.map((review) => (
        <ProposalCard
          key={getAllergenKey(review.proposal)}
          {...review}
          petId={pet.id}
          onSkipChange={(isSkipped) => onSkipChange(review.proposal, isSkipped)}
        />
      ))}
      {knownLabels.length > 0 && (
        <Banner
          tone="neutral"
          icon={ListChecks}
          message={t('aiHelp.proposals.known', { name: pet.name, allergens: formatList(knownLabels) })}
        />
      )}
    </>
  );
}
