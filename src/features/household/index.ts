export { UserAvatar } from './components/UserAvatar';
export { groupPetsByScope } from './utils/groupPetsByScope';
