import type { ComponentType } from 'react';
import type { RouteObject } from 'react-router';
import { ConsoleRoot } from './components/shell/ConsoleRoot';
import { LoadingScreen } from './components/sign-in/LoadingScreen';
import { ErrorPage } from './pages/ErrorPage';
import { NotFoundPage } from './pages/NotFoundPage';

/** Without this, the router renders nothing if the code of the first page fails to load. */
function handleLoadError(error: unknown): ComponentType {
  console.error(error);
  return ErrorPage;
}

function definePage(path: string, loadComponent: () => Promise<ComponentType>): RouteObject {
  const lazy = { Component: () => loadComponent().catch(handleLoadError) };
  return { path, lazy, ErrorBoundary: ErrorPage };
}

export const routes: RouteObject[] = [
  {
    Component: ConsoleRoot,
    ErrorBoundary: ErrorPage,
    HydrateFallback: LoadingScreen,
    children: [
      definePage('/', async () => (await import('./pages/DayBoardPage')).DayBoardPage),
      definePage('/jobs/:jobId', async () => (await import('./pages/JobReviewPage')).JobReviewPage),
      definePage('/invoicing', async () => (await import('./pages/InvoicingPage')).InvoicingPage),
      definePage('/jobs', async () => (await import('./pages/JobListPage')).JobListPage),
      definePage(
        '/installers',
        async () => (await import('./pages/InstallersPage')).InstallersPage,
      ),
      definePage('/members', async () => (await import('./pages/MembersPage')).MembersPage),
      definePage('/rules', async () => (await import('./pages/StepRulesPage')).StepRulesPage),
      definePage('/settings', async () => (await import('./pages/SettingsPage')).SettingsPage),
      { path: '*', Component: NotFoundPage },
    ],
  },
];
