import type { household as englishHousehold } from '../en/household';

export const household: typeof englishHousehold = {};
