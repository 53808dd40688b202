import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup, Section } from '@/components';
import type { EliminationPlan } from '@/domain/records';
import { useToday } from '@/services/useToday';

import { ChallengeOffer } from './ChallengeOffer';
import { ChallengeResultSheet } from './ChallengeResultSheet';
import { ChallengeRow } from './ChallengeRow';
import { DietAlerts } from './DietAlerts';
import type { DietProps } from './DietProps';
import { DietStatusCard } from './DietStatusCard';
import { OtherPlansSection } from './OtherPlansSection';
import { ProgressCard } from './ProgressCard';
import { RunningChallenges } from './RunningChallenges';
import { TodayCheckCard } from './TodayCheckCard';
import { TrialFoodsSection } from './TrialFoodsSection';
import { listRunningChallenges } from '../utils/dietDays';

export function DietDetails({ pet, diet, otherPlans }: DietProps & { otherPlans: EliminationPlan[] }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [editedChallengeId, setEditedChallengeId] = useState<string | null>(null);
  const editedChallenge = diet.challenges.find(({ id }) => id === editedChallengeId);
  const isEditable = !pet.isReadOnly && diet.plan.phase !== 'done';
  const canCheckIn = isEditable && diet.plan.startDate <= today;
  const hasChallenges = diet.challenges.length > 0;

  return (
    <>
      <DietStatusCard pet={pet} diet={diet} />
      <DietAlerts pet={pet} diet={diet} otherPlans={otherPlans} />
      <RunningChallenges pet={pet} diet={diet} onEdit={setEditedChallengeId} />
      {canCheckIn && <TodayCheckCard pet={pet} diet={diet} />}
      <ProgressCard pet={pet} diet={diet} />
      {(hasChallenges || canCheckIn) && (
        <Section title={t('eliminationDiet.challenge.title')}>
          {hasChallenges && (
            <RowGroup>
              {diet.challenges.map((challenge) => (
                <ChallengeRow
                  key={challenge.id}
                  challenge={challenge}
                  onPress={pet.isReadOnly ? undefined : () => setEditedChallengeId(challenge.id)}
                />
              ))}
            </RowGroup>
          )}
          {canCheckIn && listRunningChallenges(diet).length === 0 && <ChallengeOffer pet={pet} diet={diet} />}
        </Section>
      )}
      <TrialFoodsSection pet={pet} diet={diet} isEditable={isEditable} />
      <OtherPlansSection plans={otherPlans} />
      {editedChallenge && (
        <ChallengeResultSheet pet={pet} challenge={editedChallenge} onClose={() => setEditedChallengeId(null)} />
      )}
    </>
  );
}
