import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type FormikProps, useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { createTextSchema, useConfirm, useDiscardGuard } from '@/components';
import { getAllergenKey } from '@/domain/allergenChoices';
import { MAX_DOCUMENT_LENGTH } from '@/domain/limits';
import type { Allergy } from '@/domain/records';
import { useProposeAllergensMutation } from '@/store/aiApi';

import { useAiAccess } from './useAiAccess';
import { type Proposal, type ResolvedProposals, resolveProposals } from '../utils/resolveProposals';

export interface ProposalReview {
  proposal: Proposal;
  /** The pet's allergy, once the proposal is confirmed. */
  allergy: Allergy | undefined;
  isSkipped: boolean;
}

interface AllergenAssistant {
  formik: FormikProps<{ report: string }>;
  error: unknown;
  /** Null until the model has answered. */
  reviews: ProposalReview[] | null;
  knownProposals: Proposal[];
  undecidedCount: number;
  setIsSkipped: (proposal: Proposal, isSkipped: boolean) => void;
  editReport: () => void;
}

export function useAllergenAssistant(allergies: Allergy[]): AllergenAssistant {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const requestAccess = useAiAccess();
  const [proposeAllergens, { error }] = useProposeAllergensMutation();
  const [result, setResult] = useState<ResolvedProposals | null>(null);
  const [skippedProposals, setSkippedProposals] = useState<Proposal[]>([]);

  const formik = useFormik({
    initialValues: { report: '' },
    validationSchema: object({
      report: createTextSchema(MAX_DOCUMENT_LENGTH).required(t('aiHelp.report.required')),
    }),
    async onSubmit({ report }) {
      if (!(await requestAccess())) return;
      const { data } = await proposeAllergens(report.trim());
      if (data) setResult(resolveProposals(data.proposals, allergies));
    },
  });

  const reviews = result?.newProposals.map((proposal) => ({
    proposal,
    allergy: allergies.find((allergy) => getAllergenKey(allergy) === getAllergenKey(proposal)),
    isSkipped: skippedProposals.includes(proposal),
  }));
  const undecidedCount = reviews?.filter(({ allergy, isSkipped }) => !allergy && !isSkipped).length ?? 0;

  useDiscardGuard({ dirty: formik.dirty && !result, isSubmitting: false });
  // An owner who takes a displayed proposal for a saved one would get green verdicts on that allergen.
  usePreventRemove(undecidedCount > 0, async ({ data }) => {
    const shouldLeave = await confirm({
      title: t('aiHelp.proposals.leaveTitle', { count: undecidedCount }),
      message: t('aiHelp.proposals.leaveMessage'),
      confirmLabel: t('aiHelp.proposals.leave'),
      cancelLabel: t('aiHelp.proposals.stay'),
      isDestructive: true,
    });
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return {
    formik,
    error,
    reviews: reviews ?? null,
    knownProposals: result?.knownProposals ?? [],
    undecidedCount,
    setIsSkipped: (proposal, isSkipped) =>
      setSkippedProposals((skipped) =>
        isSkipped ? [...skipped, proposal] : skipped.filter((other) => other !== proposal),
      ),
    editReport: () => setResult(null),
  };
}
