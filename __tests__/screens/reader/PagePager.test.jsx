import { fireEvent, render, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import { ServicesContext } from '../../../src/app/contexts/ServicesContext';
import PagePager from '../../../src/screens/reader/PagePager';

const PAGES = Array.from({ length: 12 }, (_, index) => ({
  portraitUri: `portrait-${index}`,
  landscapeUri: `landscape-${index}`,
}));

// Reports nothing by itself, so a test decides when each native event arrives.
const SilentPager = ({ ref, ...props }) => {
  useImperativeHandle(ref, () => ({ setPage: () => {} }));
  return <View {...props} />;
};

const services = { views: { Pager: SilentPager } };
let onSelectPage;

const buildPager = pageIndex => (
  <ServicesContext value={services}>
    <PagePager
      pages={PAGES}
      pageIndex={pageIndex}
      onSelectPage={onSelectPage}
    />
  </ServicesContext>
);

const emitPagerEvent = (name, nativeEvent) =>
  fireEvent(screen.getByTestId('page-pager'), name, { nativeEvent });

beforeEach(async () => {
  onSelectPage = jest.fn();
  await render(buildPager(4));
  await screen.rerender(buildPager(5));
  await screen.rerender(buildPager(6));
});

test('a late report of an earlier turn does not turn back', async () => {
  await emitPagerEvent('pageSelected', { position: 5 });
  expect(onSelectPage).not.toHaveBeenCalled();
});

test('a swipe that interrupts a turn selects its page', async () => {
  await emitPagerEvent('pageScrollStateChanged', {
    pageScrollState: 'dragging',
  });
  await emitPagerEvent('pageSelected', { position: 5 });
  expect(onSelectPage).toHaveBeenCalledWith(5);
});

test('mounts pictures only around the current page', () => {
  const images = screen.root.queryAll(({ type }) => type === 'Image');
  expect(images.map(image => image.props.source.uri)).toEqual([
    'portrait-5',
    'portrait-6',
    'landscape-6',
    'portrait-7',
  ]);
});
