import { createRoot } from 'react-dom/client';
import { SandboxPage } from './SandboxPage';
import { SandboxProvider } from './SandboxContext';

const container = document.getElementById('root');
if (!container) throw new Error('index.html has no #root element');

createRoot(container).render(
  <SandboxProvider>
    <SandboxPage />
  </SandboxProvider>,
);
