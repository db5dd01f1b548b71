import { createFakeServer } from './fakeServer';
import { buildCastMember } from './fixtures';
import { pressControl, renderApp } from './renderApp';

const APPEARANCE_OPTIONS = [
  {
    field: 'hairColor',
    choices: [
      { value: 'black', color: '#2c1c2a', previewUrl: null },
      { value: 'ginger', color: '#d9692e', previewUrl: null },
    ],
  },
];

/** A fake server that also handles photos, portraits, appearance and deletion. */
export const createCastServer = (cast = [buildCastMember()]) => {
  const server = createFakeServer({ cast });
  const { state } = server;
  const findMember = ({ params }) =>
    state.cast.find(({ id }) => id === params.id);
  const requestPortrait = request =>
    Object.assign(findMember(request), { portraitStatus: 'pending' });

  server.setHandler('POST /cast/:id/photo', requestPortrait);
  server.setHandler('DELETE /cast/:id/photo', request =>
    Object.assign(findMember(request), { photoUrl: null }),
  );
  server.setHandler('POST /cast/:id/portrait', requestPortrait);
  server.setHandler('GET /cast/:id/appearance-options', APPEARANCE_OPTIONS);
  server.setHandler('PATCH /cast/:id', request => {
    const member = findMember(request);
    const appearance = { ...member.appearance, ...request.body.appearance };
    const isFaceMissing = member.isFaceMissing && !request.body.appearance;
    return Object.assign(member, request.body, { appearance, isFaceMissing });
  });
  server.setHandler('DELETE /cast/:id', ({ params }) => {
    state.cast = state.cast.filter(({ id }) => id !== params.id);
    return null;
  });
  return server;
};

/** Renders the app on the Cast screen. */
export const renderCast = async (server = createCastServer()) => {
  const app = await renderApp({ server });
  await pressControl('Cast');
  return app;
};
