import type { subscription as englishSubscription } from '../en/subscription';

export const subscription: typeof englishSubscription = {};
