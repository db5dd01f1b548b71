import Config from 'react-native-config';
import { getApiUrl } from '../../../src/services/native/apiUrl';

jest.mock('react-native-config', () => ({}));

test.each(['https://api.test', 'https://api.test/'])(
  'API_URL=%s gives an address without a trailing slash',
  apiUrl => {
    Config.API_URL = apiUrl;
    expect(getApiUrl()).toBe('https://api.test');
  },
);
