export const MAX_NAME_LENGTH = 30;
export const MIN_CHILD_AGE = 2;
export const MAX_CHILD_AGE = 12;

export const PRONOUN_OPTIONS = [
  { value: 'she', label: 'She' },
  { value: 'he', label: 'He' },
  { value: 'they', label: 'They' },
];
