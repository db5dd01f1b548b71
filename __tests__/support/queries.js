import { screen } from '@testing-library/react-native';

/** Returns the control with this accessible name, or null. */
export const queryControl = (name, role = 'button') =>
  screen.queryByRole(role, { name });

export const getLastBody = (server, route) =>
  server.getRequests(route).at(-1).body;
