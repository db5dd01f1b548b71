import { fireEvent, render, screen } from '@testing-library/react-native';
import { SheetStackProvider } from '../../src/app/contexts/SheetStackContext';
import Sheet from '../../src/ui/components/Sheet';
import {
  advanceTime,
  queryModal,
  waitUntilSettled,
} from '../support/renderApp';

const onClose = jest.fn();

const buildSheets = visibleTitles => (
  <SheetStackProvider>
    {['Menu', 'Confirm'].map(title => (
      <Sheet
        key={title}
        title={title}
        isVisible={visibleTitles.includes(title)}
        onClose={() => onClose(title)}
      />
    ))}
  </SheetStackProvider>
);

const getTitles = () =>
  screen.queryAllByRole('heading').map(heading => heading.props.children);

const showSheets = async visibleTitles => {
  await screen.rerender(buildSheets(visibleTitles));
  await waitUntilSettled();
};

beforeEach(async () => {
  await render(buildSheets(['Menu']));
  await waitUntilSettled();
});

test('one sheet is dismissed before the next is presented', async () => {
  await screen.rerender(buildSheets(['Confirm']));
  const frames = new Set();
  for (let elapsedMs = 0; elapsedMs < 400; elapsedMs += 20) {
    frames.add(getTitles().join());
    await advanceTime(20);
  }

  expect([...frames]).toEqual(['Menu', '', 'Confirm']);
});

test('a covered sheet returns when the top one closes', async () => {
  await showSheets(['Menu', 'Confirm']);
  await showSheets(['Menu']);

  expect(getTitles()).toEqual(['Menu']);
});

test("Android's Back closes only the top sheet", async () => {
  await showSheets(['Menu', 'Confirm']);
  await fireEvent(queryModal(), 'requestClose');

  expect(onClose.mock.calls).toEqual([['Confirm']]);
});
