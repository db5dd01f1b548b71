import App from '../src/app/App';
import FakeStoreSheet from './FakeStoreSheet';

/** The app, with the store sheet of the `FakeBilling` in `services` above it. */
const DevApp = ({ services }) => (
  <>
    <App services={services} />
    <FakeStoreSheet billing={services.billing} />
  </>
);

export default DevApp;
