import { useNavigation } from '@react-navigation/native';

import { usePetAllowance } from './usePetAllowance';

/** Returns `addPet`, which opens the editor, or the paywall when the free limit is reached. */
export function useAddPet(): () => void {
  const navigation = useNavigation();
  const { canAddHouseholdPet, canAddPersonalPet } = usePetAllowance();

  return function addPet() {
    if (canAddPersonalPet || canAddHouseholdPet) navigation.navigate('PetEditor');
    else navigation.navigate('Paywall', { reason: 'petLimit' });
  };
}
