export const query = {
  staleData: 'Last updated {{timePhrase}}',
  refreshFailed: "Couldn't refresh",
  loadMoreFailed: "Couldn't load more",
  driver: 'Driver',
  allDrivers: 'All drivers',
  decideLater: 'Decide later',
  searchDrivers: 'Search by name or plate',
  noMatchingDriver: 'No driver matches this search.',
  noDrivers: 'No drivers yet. Your company admin creates their accounts.',
  driverDisabled: 'Account disabled',
  moreDrivers_one: 'Search to find {{count}} more driver.',
  moreDrivers_other: 'Search to find {{count}} more drivers.',
};
