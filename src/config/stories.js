export const MIN_IDEA_LENGTH = 3;
export const MAX_IDEA_LENGTH = 1000;
export const MAX_RECORDING_DURATION_MS = 60_000;
/** Includes the hero. */
export const MAX_STORY_CAST_COUNT = 5;
export const MAX_CHARACTER_COUNT = 8;
export const MAX_DESCRIPTION_LENGTH = 200;
export const MAX_SETTING_LENGTH = 200;

export const SUGGESTIONS_BY_AGE = [
  {
    maxAge: 4,
    ideas: [
      'First day at school',
      'A trip to the moon',
      'A shy dinosaur',
      'A sleepy little digger',
      'A teddy at the beach',
      'A bunny who lost her blanket',
    ],
  },
  {
    maxAge: 8,
    ideas: [
      'A wobbly tooth',
      'A friendly dragon',
      'A pirate mystery',
      'A mermaid under the sea',
      'A surprise birthday party',
      'Learning to ride a bike',
    ],
  },
  {
    maxAge: 12,
    ideas: [
      'A castle mystery',
      'An alien in space',
      'Starting a new school',
      'The big football final',
      'A wolf in the snow',
      'An inventor and a robot',
    ],
  },
];
