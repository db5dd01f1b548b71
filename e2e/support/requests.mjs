import { API_URL } from './stack.mjs';

const matchPath = path => url => url.href === API_URL + path;

/** Holds the requests to `path` until the returned function is called. */
export const holdRequests = async (page, path) => {
  const { promise, resolve } = Promise.withResolvers();
  await page.route(matchPath(path), async route => {
    await promise;
    await route.fallback();
  });
  return resolve;
};

/** Answers the requests to `path` with an API error until the returned function is called. */
export const failRequests = async (page, path, status, code) => {
  const matcher = matchPath(path);
  await page.route(matcher, route =>
    route.fulfill({
      status,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { code, message: code },
    }),
  );
  return () => page.unroute(matcher);
};

/** Applies `changes` to the server's responses from `path`, for a state that takes weeks to reach. */
export const overrideResponses = (page, path, changes) =>
  page.route(matchPath(path), async route => {
    const response = await route.fetch();
    const json = { ...(await response.json()), ...changes };
    await route.fulfill({ response, json });
  });

/** Applies `changesByName` to members in the cast list, for a state that is rare or brief. */
export const overrideCastMembers = (page, changesByName) =>
  page.route(matchPath('/cast'), async route => {
    const response = await route.fetch();
    const json = (await response.json()).map(member => ({
      ...member,
      ...changesByName[member.name],
    }));
    await route.fulfill({ response, json });
  });
