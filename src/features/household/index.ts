export { UserAvatar } from './components/UserAvatar';
export { usePushBeforeLeaving } from './hooks/usePushBeforeLeaving';
export { groupPetsByScope } from './utils/groupPetsByScope';
