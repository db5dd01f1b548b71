// The browser preview's entry point.
import { createRoot } from 'react-dom/client';
import { createServices } from '../../src/services/createServices';
import DevApp from '../DevApp';
import { createFakeBilling } from '../FakeBilling';
import { createBrowserAdapters } from './createBrowserAdapters';

const services = createServices({
  ...(await createBrowserAdapters(import.meta.env.VITE_API_URL)),
  billing: createFakeBilling(),
});

createRoot(document.getElementById('root')).render(
  <DevApp services={services} />,
);
