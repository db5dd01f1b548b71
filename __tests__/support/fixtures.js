export const buildAccount = overrides => ({
  id: 'account-sam',
  email: 'sam@example.com',
  createdAt: '2027-01-04T19:30:00Z',
  creditBalance: 10,
  subscriptionCreditBalance: 0,
  subscriptionStatus: 'none',
  subscriptionRenewsAt: null,
  voiceId: 'willow',
  narrationSpeed: 1,
  bookCount: 0,
  creditsPerPage: 1,
  ...overrides,
});

export const buildCastMember = overrides => ({
  id: 'cast-maya',
  name: 'Maya',
  role: 'child',
  age: 4,
  pronouns: 'she',
  appearanceNote: '',
  appearance: {
    species: 'human',
    skinTone: 'brown',
    hairStyle: 'puffs',
    hairColor: 'black',
    outfit: 'raincoat',
    outfitColor: 'yellow',
    hasGlasses: false,
    hasBeard: false,
    hasFreckles: false,
    hasWheelchair: false,
    coatColor: null,
  },
  photoUrl: null,
  referencePortraitUrl: null,
  portraitId: null,
  portraitStatus: 'none',
  isFaceMissing: false,
  canBeHero: true,
  defaultPageCount: 8,
  minPageCount: 6,
  maxPageCount: 12,
  createdAt: '2027-01-04T19:31:00Z',
  ...overrides,
});

export const buildBook = overrides => ({
  id: 'book-cloud',
  requestId: 'request-cloud',
  title: 'Maya and the Brave Little Cloud',
  heroName: 'Maya',
  coverUrl: 'http://api.test/media/cover.webp',
  coverThumbnailUrl: 'http://api.test/media/thumbnail.webp',
  coverId: 'cover-cloud',
  targetAge: 4,
  status: 'ready',
  pagesDone: 8,
  pageCount: 8,
  creditCost: 8,
  errorCode: null,
  createdAt: '2027-01-05T19:30:00Z',
  ...overrides,
});

export const buildTransaction = overrides => ({
  id: 'transaction-signup',
  delta: 10,
  kind: 'signup_grant',
  refId: null,
  description: '',
  createdAt: '2027-01-04T19:30:00Z',
  ...overrides,
});

export const PRODUCTS = [
  { id: 'pack_30', kind: 'pack', creditCount: 30 },
  { id: 'pack_80', kind: 'pack', creditCount: 80 },
  { id: 'pack_200', kind: 'pack', creditCount: 200 },
  { id: 'monthly_120', kind: 'subscription', creditCount: 120 },
];

export const VOICES = [
  {
    id: 'willow',
    name: 'Willow',
    description: 'Soft and warm',
    sampleUrl: 'http://api.test/media/willow.m4a',
  },
  {
    id: 'robin',
    name: 'Robin',
    description: 'Bright and playful',
    sampleUrl: 'http://api.test/media/robin.m4a',
  },
];

/** Four words of one second each. `signature` stands for the expiring part of a media URL. */
export const buildPage = (
  index,
  { signature = 'first', ...overrides } = {},
) => ({
  index,
  text: `This is page ${index + 1}.`,
  imageUrl: `http://api.test/media/${index}-portrait?${signature}`,
  landscapeImageUrl: `http://api.test/media/${index}-landscape?${signature}`,
  audioUrl: `http://api.test/media/${index}-audio?${signature}`,
  audioDurationMs: 4000,
  wordTimings: [0, 1000, 2000, 3000].map(startMs => ({
    startMs,
    endMs: startMs + 900,
  })),
  ...overrides,
});

export const buildPages = overrides =>
  [0, 1, 2].map(index => buildPage(index, overrides));

/** A member who cannot be the hero. */
export const buildRelative = (name, overrides) =>
  buildCastMember({
    id: `cast-${name.toLowerCase()}`,
    name,
    role: 'parent',
    age: null,
    canBeHero: false,
    defaultPageCount: null,
    minPageCount: null,
    maxPageCount: null,
    ...overrides,
  });

export const buildOutline = overrides => ({
  requestId: 'request-cloud',
  title: 'The Brave Little Cloud',
  setting: 'A windy meadow',
  characters: [
    {
      key: 'hero',
      name: 'Maya',
      description: 'Curious and kind',
      castId: 'cast-maya',
      isHero: true,
      portraitUrl: null,
    },
    {
      key: 'friend',
      name: 'Pip',
      description: 'A shy cloud',
      castId: null,
      isHero: false,
      portraitUrl: 'http://api.test/media/pip.webp',
    },
  ],
  coverUrl: 'http://api.test/media/preview.webp',
  pageCount: 8,
  creditCost: 8,
  lengthOptions: [6, 7, 8, 9, 10, 11, 12].map(pageCount => ({
    pageCount,
    creditCost: pageCount,
  })),
  remainingRegenerationCount: 3,
  ...overrides,
});
