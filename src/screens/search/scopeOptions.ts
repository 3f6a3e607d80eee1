/** The two switches of point search, on the search screen and in Settings. */
export const TEXT_SCOPE_LABEL = 'Search in';
export const TEXT_SCOPE_OPTIONS = [
  {value: 'name', label: 'Name'},
  {value: 'values', label: 'Field values'},
  {value: 'both', label: 'Both'},
] as const;

export const OWNER_SCOPE_LABEL = 'Whose points';
export const OWNER_SCOPE_OPTIONS = [
  {value: 'mine', label: 'Mine'},
  {value: 'shared', label: 'Shared'},
  {value: 'all', label: 'All'},
] as const;
