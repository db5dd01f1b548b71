import { applySuggestion, validateIdea } from '../../src/utils/ideas';

test.each([
  ['', 'A shy dinosaur'],
  ['A trip to the moon', 'A shy dinosaur'],
  ['my own words ', 'my own words. A shy dinosaur'],
  ['My own words!', 'My own words! A shy dinosaur'],
])('a suggestion turns "%s" into "%s"', (ideaText, expectedText) => {
  expect(applySuggestion(ideaText, 'A shy dinosaur')).toBe(expectedText);
});

test('an emoji counts as one character of an idea', () => {
  expect(validateIdea('🦖'.repeat(1000))).toBeNull();
});
