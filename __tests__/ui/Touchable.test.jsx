import { fireEvent, render, screen } from '@testing-library/react-native';
import Touchable from '../../src/ui/components/Touchable';

jest.useFakeTimers();

test.each([
  { isRepeatable: false, intervalMs: 200, expectedCount: 1 },
  { isRepeatable: false, intervalMs: 400, expectedCount: 2 },
  { isRepeatable: true, intervalMs: 200, expectedCount: 2 },
])(
  'two presses $intervalMs ms apart count $expectedCount when isRepeatable is $isRepeatable',
  async ({ isRepeatable, intervalMs, expectedCount }) => {
    const onPress = jest.fn();
    await render(<Touchable isRepeatable={isRepeatable} onPress={onPress} />);
    await fireEvent.press(screen.getByRole('button'));
    jest.advanceTimersByTime(intervalMs);
    await fireEvent.press(screen.getByRole('button'));

    expect(onPress).toHaveBeenCalledTimes(expectedCount);
  },
);
