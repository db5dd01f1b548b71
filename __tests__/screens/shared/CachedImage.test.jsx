import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import CachedImage from '../../../src/screens/shared/CachedImage';
import { createQueryClient } from '../../../src/services/queryCache';
import { advanceTime } from '../../support/renderApp';

let queryClient;

const buildImage = (imageId, url) => (
  <QueryClientProvider client={queryClient}>
    <CachedImage
      testID="image"
      imageId={imageId}
      url={url}
      sourceQueryKey={['cast']}
    />
  </QueryClientProvider>
);

const getShownUrl = () => screen.getByTestId('image').props.source.uri;

const failLoading = async () => {
  await fireEvent(screen.getByTestId('image'), 'error');
  await advanceTime(0);
};

beforeEach(async () => {
  queryClient = createQueryClient();
  await render(buildImage('portrait', 'first-url'));
});

test('a new signature does not reload the image', async () => {
  await screen.rerender(buildImage('portrait', 'second-url'));

  expect(getShownUrl()).toBe('first-url');
});

test('a new id shows its own URL', async () => {
  await screen.rerender(buildImage('redrawn-portrait', 'second-url'));

  expect(getShownUrl()).toBe('second-url');
});

test('the latest URL replaces one that fails', async () => {
  await screen.rerender(buildImage('portrait', 'second-url'));
  await failLoading();

  expect(getShownUrl()).toBe('second-url');
});

test('the source query is refetched once when the latest URL fails', async () => {
  const invalidateQueries = jest.spyOn(queryClient, 'invalidateQueries');
  await failLoading();
  await screen.rerender(buildImage('portrait', 'second-url'));
  await advanceTime(0);
  await failLoading();

  expect(invalidateQueries.mock.calls).toEqual([[{ queryKey: ['cast'] }]]);
});
