// The browser preview's entry point.
import { createRoot } from 'react-dom/client';
import App from '../../src/app/App';
import { createServices } from '../../src/services/createServices';
import { createFakeBilling } from '../FakeBilling';
import { createBrowserAdapters } from './createBrowserAdapters';

const services = createServices({
  ...(await createBrowserAdapters(import.meta.env.VITE_API_URL)),
  billing: createFakeBilling(),
});

createRoot(document.getElementById('root')).render(<App services={services} />);
