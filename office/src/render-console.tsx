import './styles/theme.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { createBrowserRouter } from 'react-router';
import { RouterProvider } from 'react-router/dom';
import { Toaster } from './components/ui/Toaster';
import { initializeI18n } from './i18n/i18n';
import { routes } from './routes';
import { createQueryClient } from './services/query-client';

/** The entry point must call `initializeBackend` first. */
export function renderConsole(): void {
  const container = document.getElementById('root');
  if (!container) throw new Error('index.html has no element with the id "root"');

  initializeI18n();
  createRoot(container).render(
    <StrictMode>
      <QueryClientProvider client={createQueryClient()}>
        <RouterProvider router={createBrowserRouter(routes)} />
        <Toaster />
      </QueryClientProvider>
    </StrictMode>,
  );
}
