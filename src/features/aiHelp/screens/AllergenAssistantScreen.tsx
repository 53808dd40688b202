import { FormikProvider } from 'formik';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FormSubmitButton, ListRow, NavigationHeader, RowGroup, Screen } from '@/components';
import { MissingPetScreen, ReadOnlyBanner } from '@/features/pets';
import { usePet } from '@/store/petHooks';
import type { ScreenProps } from '@/types/navigation';

import { ProposalList } from '../components/ProposalList';
import { ReportForm } from '../components/ReportForm';
import { useAllergenAssistant } from '../hooks/useAllergenAssistant';

export function AllergenAssistantScreen({ navigation, route }: ScreenProps<'AllergenAssistant'>): ReactElement {
  const { t } = useTranslation();
  const pet = usePet(route.params.petId);
  const { formik, error, reviews, knownProposals, undecidedCount, setIsSkipped, editReport } = useAllergenAssistant(
    pet?.allergies ?? [],
  );
  const header = <NavigationHeader title={t('allergies.aiHelp')} />;

  if (!pet) return <MissingPetScreen />;
  if (pet.isReadOnly) {
    return (
      <Screen header={header}>
        <ReadOnlyBanner pet={pet} />
      </Screen>
    );
  }

  const footer = reviews ? (
    <Button
      variant={undecidedCount > 0 ? 'secondary' : 'primary'}
      label={t('common.done')}
      onPress={navigation.goBack}
    />
  ) : (
    <FormSubmitButton icon={Sparkles} label={t('aiHelp.report.submit')} />
  );

  return (
    <FormikProvider value={formik}>
      {/* The key resets the scroll position between the two steps. */}
      <Screen key={reviews ? 'proposals' : 'report'} header={header} footer={footer}>
        {reviews ? (
          <ProposalList pet={pet} reviews={reviews} knownProposals={knownProposals} onSkipChange={setIsSkipped} />
        ) : (
          <ReportForm petName={pet.name} error={error} />
        )}
        <RowGroup>
          {reviews && <ListRow icon={FileText} title={t('aiHelp.proposals.editReport')} onPress={editReport} />}
          <ListRow
            icon={Plus}
            title={t('aiHelp.addManually')}
            onPress={() => navigation.navigate('AllergenPicker', { petId: pet.id })}
          />
        </RowGroup>
      </Screen>
    </FormikProvider>
  );
}
