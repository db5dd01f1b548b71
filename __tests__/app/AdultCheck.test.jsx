import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  fillField,
  passAdultCheck,
  pressControl,
  renderApp,
} from '../support/renderApp';

const signOutAgainAfter = async durationMs => {
  await passAdultCheck();
  await pressControl('Stay signed in');
  await advanceTime(durationMs);
  await pressControl('Sign out');
};

beforeEach(async () => {
  await renderApp();
  await pressControl('Settings');
  await pressControl('Sign out');
});

test('a wrong answer does not pass', async () => {
  await fillField('Your answer', '7');
  await pressControl('Continue');

  expect(screen.getByText(/^That's not it/)).toBeOnTheScreen();
  expect(screen.queryByText('Sign out?')).toBeNull();
});

test('a correct answer is remembered for five minutes', async () => {
  await signOutAgainAfter(295_000);

  expect(screen.getByText('Sign out?')).toBeOnTheScreen();
});

test('the question returns after five minutes', async () => {
  await signOutAgainAfter(300_000);

  expect(screen.getByText('Grown-ups only')).toBeOnTheScreen();
});
