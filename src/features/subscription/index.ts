export { SubscriptionSection } from './components/SubscriptionSection';
export { useManageSubscription } from './hooks/useManageSubscription';
