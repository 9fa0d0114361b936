import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { createPreviewDevice } from './createPreviewDevice';

async function startApp() {
  const device = await createPreviewDevice();
  window.device = device;
  const rootElement = document.getElementById('root') as HTMLElement;
  createRoot(rootElement).render(<App services={device.services} />);
}

void startApp();
