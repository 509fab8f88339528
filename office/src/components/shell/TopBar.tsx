import { useNavigation } from 'react-router';
import { useCompanyClock } from '../../hooks/use-company-clock';
import { useFormatters } from '../../hooks/use-formatters';
import { JobSearchForm } from './JobSearchForm';
import { NavigationDrawer } from './NavigationDrawer';

export function TopBar() {
  const { date, time } = useCompanyClock();
  const { formatDate } = useFormatters();
  const isLoadingPage = useNavigation().state === 'loading';

  return (
    <header className="relative flex h-top-bar items-center gap-3 border-b bg-card px-4 sm:px-6">
      <NavigationDrawer />
      <JobSearchForm />
      <p className="ml-auto hidden shrink-0 gap-2 text-ink-muted sm:flex">
        {formatDate(date)}
        <span className="font-semibold text-ink tabular-nums">{time}</span>
      </p>
      {isLoadingPage && (
        <div className="absolute inset-x-0 bottom-0 h-0.5 bg-action motion-safe:animate-pulse" />
      )}
    </header>
  );
}
