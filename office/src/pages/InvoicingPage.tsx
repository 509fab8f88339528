import { Tabs } from '@base-ui/react/tabs';
import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'react-router';
import { RangeVisits } from '../components/invoicing/RangeVisits';
import { ReadyVisits } from '../components/invoicing/ReadyVisits';
import { PageHeader } from '../components/ui/PageHeader';

const VIEWS = ['ready', 'range'] as const;

export function InvoicingPage() {
  const { t } = useTranslation();
  const [searchParams, setSearchParams] = useSearchParams();
  const activeView = VIEWS.find((view) => view === searchParams.get('view')) ?? 'ready';

  return (
    <>
      <PageHeader title={t('invoicing.title')} description={t('invoicing.description')} />
      <Tabs.Root
        value={activeView}
        onValueChange={(view: string) => setSearchParams({ view })}
        className="space-y-4"
      >
        <Tabs.List className="flex gap-6 border-b">
          {VIEWS.map((view) => (
            <Tabs.Tab
              key={view}
              value={view}
              className="-mb-px min-h-10 border-b-2 border-transparent font-medium text-ink-muted hover:text-ink aria-selected:border-action aria-selected:text-action"
            >
              {t(`invoicing.${view}.title`)}
            </Tabs.Tab>
          ))}
        </Tabs.List>
        <Tabs.Panel value="ready">
          <ReadyVisits />
        </Tabs.Panel>
        <Tabs.Panel value="range" className="space-y-4">
          <RangeVisits />
        </Tabs.Panel>
      </Tabs.Root>
    </>
  );
}
