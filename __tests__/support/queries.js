import { screen } from '@testing-library/react-native';

/** Returns the control with this accessible name, or null. */
export const queryControl = (name, role = 'button') =>
  screen.queryByRole(role, { name });

export const getLastBody = (server, route) =>
  server.getRequests(route).at(-1).body;

/** Matches the Library tile of `buildBook()`, whose name continues with its status and date. */
export const TILE_NAME = /^Maya and the Brave Little Cloud/;
