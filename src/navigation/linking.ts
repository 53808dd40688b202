import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParamList } from '@/types/navigation';

const LINK_PATTERN = /^bowlwise:\/\/(scan|products\/\d+)$/;

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['bowlwise://'],
  // Query parameters would become route params, so only the exact paths are accepted.
  filter: (url) => LINK_PATTERN.test(url),
  config: { initialRouteName: 'Tabs', screens: { Scanner: 'scan', ScanResult: 'products/:barcode?' } },
};
