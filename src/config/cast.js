export const MAX_NAME_LENGTH = 30;
export const MIN_CHILD_AGE = 2;
export const MAX_CHILD_AGE = 12;

export const PRONOUN_OPTIONS = [
  { value: 'she', label: 'She' },
  { value: 'he', label: 'He' },
  { value: 'they', label: 'They' },
];

export const MAX_NOTE_LENGTH = 200;
export const MAX_CAST_COUNT = 30;

export const ROLE_LABELS = {
  child: 'Child',
  sibling: 'Sibling',
  parent: 'Parent',
  grandparent: 'Grandparent',
  pet: 'Pet',
  other: 'Other',
};

/** The other roles have no age. */
export const AGE_RANGES_BY_ROLE = {
  child: { min: MIN_CHILD_AGE, max: MAX_CHILD_AGE },
  sibling: { min: 0, max: 17 },
};
