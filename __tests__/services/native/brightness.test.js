import {
  getBrightnessLevel,
  setBrightnessLevel,
} from '@adrianso/react-native-device-brightness';
import { createBrightness } from '../../../src/services/native/brightness';

jest.mock('@adrianso/react-native-device-brightness', () => ({
  getBrightnessLevel: jest.fn(),
  setBrightnessLevel: jest.fn(),
}));

let level;
let brightness;

beforeEach(() => {
  level = 0.8;
  getBrightnessLevel.mockImplementation(async () => level);
  setBrightnessLevel.mockImplementation(async nextLevel => (level = nextLevel));
  brightness = createBrightness();
});

test.each([
  ['the saved level on iOS', 0.8],
  ['the system setting on Android', -1],
])('dims, then restores %s', async (_, initialLevel) => {
  level = initialLevel;
  await brightness.dim();
  expect(level).toBe(0.05);
  await brightness.restore();
  expect(level).toBe(initialLevel);
});

test('does not brighten a darker screen', async () => {
  level = 0.01;
  await brightness.dim();
  expect(level).toBe(0.01);
});

test('restores the first level after dimming twice', async () => {
  await brightness.dim();
  await brightness.dim();
  await brightness.restore();
  expect(level).toBe(0.8);
});

test('restores when the dim has not finished', async () => {
  await Promise.all([brightness.dim(), brightness.restore()]);
  expect(level).toBe(0.8);
});
