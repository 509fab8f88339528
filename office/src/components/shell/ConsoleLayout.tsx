import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet, ScrollRestoration, useLocation } from 'react-router';
import { OfflineBanner } from './OfflineBanner';
import { SideNavigation } from './SideNavigation';
import { TopBar } from './TopBar';

/** Moves the focus to the new page after a navigation, as a page load would. */
function useFocusOnNavigation() {
  const mainRef = useRef<HTMLElement>(null);
  const { pathname } = useLocation();
  const previousPathname = useRef(pathname);
  useEffect(() => {
    if (previousPathname.current !== pathname) mainRef.current?.focus({ preventScroll: true });
    previousPathname.current = pathname;
  }, [pathname]);
  return mainRef;
}

export function ConsoleLayout() {
  const { t } = useTranslation();
  const mainRef = useFocusOnNavigation();

  return (
    <div className="lg:pl-sidebar">
      <a
        href="#main"
        className="surface-card fixed top-2 left-2 z-50 px-4 py-2.5 font-medium not-focus:sr-only"
      >
        {t('shell.skipToContent')}
      </a>
      <div className="fixed inset-y-0 left-0 hidden w-sidebar lg:block">
        <SideNavigation />
      </div>
      <div className="sticky top-0 z-40">
        <TopBar />
        <OfflineBanner />
      </div>
      <main
        id="main"
        ref={mainRef}
        tabIndex={-1}
        className="flex flex-col gap-5 p-4 outline-none sm:p-6"
      >
        <Outlet />
      </main>
      <ScrollRestoration />
    </div>
  );
}
