import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';
import { App } from '../../App';
import { Preview } from './components/preview.component';
import { createBrowserServices } from './services/browser-services';

// The bottom sheet calls currentlyFocusedInput, which the web renderer has only under its former name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

async function renderPreview(): Promise<void> {
  const rootElement = document.getElementById('root');
  if (!rootElement) throw new Error('index.html has no element with id "root"');

  const services = await createBrowserServices();
  createRoot(rootElement).render(
    <Preview>
      <App services={services} />
    </Preview>,
  );
}

void renderPreview();
