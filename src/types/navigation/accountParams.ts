export type AccountParamList = {
  AccountEditor: undefined;
  AccountDeletion: undefined;
  Household: undefined;
  Paywall: { reason?: 'petLimit' | 'household' | 'aiHelp' } | undefined;
  SyncStatus: undefined;
};
