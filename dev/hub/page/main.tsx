import '@fontsource/ibm-plex-sans/400.css';
import '@fontsource/ibm-plex-sans/600.css';
import './page.css';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useRef } from 'react';
import { createRoot } from 'react-dom/client';
import { getOrigin, getPorts } from '../../environment/addresses';
import { WatchPanel } from '../../watch/WatchPanel';
import { Inbox } from './Inbox';
import { NetworkSwitch } from './NetworkSwitch';

const phoneOrigin = getOrigin(getPorts(Number(location.port)).phone);

function HubPage() {
  const phoneFrameRef = useRef<HTMLIFrameElement>(null);
  return (
    <>
      <header className="hub-header">
        <h1>
          Glazeday <span>development</span>
        </h1>
        <a href="/console" target="_blank">
          Open the office console
        </a>
      </header>
      <main className="hub-panels">
        <section>
          <div className="panel-heading">
            <h2>Phone</h2>
            <NetworkSwitch />
            <a href={phoneOrigin} target="phone">
              Reload phone
            </a>
          </div>
          <iframe ref={phoneFrameRef} name="phone" title="Phone" src={phoneOrigin} />
        </section>
        <WatchPanel phoneFrameRef={phoneFrameRef} phoneOrigin={phoneOrigin} />
        <Inbox />
      </main>
    </>
  );
}

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html has no #root element');
createRoot(rootElement).render(
  <QueryClientProvider client={new QueryClient()}>
    <HubPage />
  </QueryClientProvider>,
);
