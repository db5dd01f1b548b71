import { createStoryDraft } from '../../src/services/storyDraft';
import { createFakeKeyValueStore } from '../support/fakeAdapters';

test('an unreadable stored draft loads as an empty one', async () => {
  const keyValueStore = createFakeKeyValueStore();
  await keyValueStore.setItem('storyDraft', '{"ideaText": "cut sh');
  const storyDraft = createStoryDraft({ keyValueStore });
  await storyDraft.load();

  expect(storyDraft.getDraft().ideaText).toBe('');
});

test('an update after sign-out stores nothing', async () => {
  const keyValueStore = createFakeKeyValueStore();
  const storyDraft = createStoryDraft({ keyValueStore });
  await storyDraft.load();
  storyDraft.unload();
  storyDraft.update({ ideaText: 'a late transcript' });

  expect(await keyValueStore.getAllKeys()).toEqual([]);
});
