import { useNavigation } from '@react-navigation/native';

import { useAccount } from '@/store/hooks';
import { usePets } from '@/store/petHooks';

const FREE_PET_LIMIT = 2;

/** Returns `addPet`, which opens the editor, or the paywall when the free limit is reached. */
export function useAddPet(): () => void {
  const navigation = useNavigation();
  const { isPro } = useAccount();
  const personalPetCount = usePets().filter((pet) => 'userId' in pet.ownerScope).length;

  return function addPet() {
    if (isPro || personalPetCount < FREE_PET_LIMIT) navigation.navigate('PetEditor');
    else navigation.navigate('Paywall', { reason: 'petLimit' });
  };
}
