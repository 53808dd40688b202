export const scanHistory = {
  title: 'Scan history',
  recent: 'Recent scans',
  seeAll: 'See all',
  seeAllScans: 'See all scans',
  green: 'Nothing listed',
  greenWithCaution: 'No match, but a caution',
  unnamed: 'Barcode {{barcode}}',
  remove: 'Remove {{name}} from the history',
  removed: 'Removed from the history',
  emptyTitle: 'No scans yet',
  emptyMessage: 'Every food you scan is kept here, and its verdict follows your pet’s allergies.',
};
