export { MissingPetScreen } from './screens/MissingPetScreen';
export { NoPetsState } from './components/NoPetsState';
export { PetAvatar } from './components/PetAvatar';
export { PetSwitcher } from './components/PetSwitcher';
export { ReadOnlyBanner } from './components/ReadOnlyBanner';
export { useAddPet } from './hooks/useAddPet';
export { formatPetAge } from './utils/formatPetAge';
