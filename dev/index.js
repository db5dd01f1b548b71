// The entry point of debug builds on a phone.
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { createServices } from '../src/services/createServices';
import { createNativeAdapters } from '../src/services/native/createNativeAdapters';
import DevApp from './DevApp';
import { createFakeBilling } from './FakeBilling';

const services = createServices({
  ...createNativeAdapters(),
  billing: createFakeBilling(),
});

const Root = () => <DevApp services={services} />;

AppRegistry.registerComponent(appName, () => Root);
