export type AccountParamList = {
  AccountEditor: undefined;
  Household: undefined;
  Paywall: { reason?: 'petLimit' | 'household' | 'aiHelp' } | undefined;
};
