// The release entry point.
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import App from './src/app/App';
import { createUnavailableBilling } from './src/services/billing';
import { createServices } from './src/services/createServices';
import { createNativeAdapters } from './src/services/native/createNativeAdapters';

const services = createServices({
  ...createNativeAdapters(),
  billing: createUnavailableBilling(),
});

const Root = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => Root);
