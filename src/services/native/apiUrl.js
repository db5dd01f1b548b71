import Config from 'react-native-config';

/** The build's API address. A trailing slash is removed, because callers append paths. */
export const getApiUrl = () => Config.API_URL.replace(/\/+$/, '');
