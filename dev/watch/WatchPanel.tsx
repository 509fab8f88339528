import './watch.css';
import { useEffect, useState, type RefObject } from 'react';
import { useStore } from 'zustand';
import { createFrameConnection } from './frame-connection';
import { language } from './texts';
import { WatchScreen } from './WatchScreen';

const CLOCK_INTERVAL_MS = 10_000;

interface WatchPanelProps {
  phoneFrameRef: RefObject<HTMLIFrameElement | null>;
  phoneOrigin: string;
}

export function WatchPanel({ phoneFrameRef, phoneOrigin }: WatchPanelProps) {
  const [connection] = useState(() => createFrameConnection(phoneOrigin));
  const [now, setNow] = useState(() => new Date());
  const state = useStore(connection.store);

  useEffect(() => connection.connect(phoneFrameRef.current), [connection, phoneFrameRef]);
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <section>
      <div className="panel-heading">
        <h2>Watch</h2>
        <label className="switch">
          <input
            type="checkbox"
            role="switch"
            onChange={(event) => connection.setInReach(!event.target.checked)}
          />
          Phone out of reach
        </label>
      </div>
      <div className="watch">
        <time>{now.toLocaleTimeString('en-GB', { timeStyle: 'short' })}</time>
        <section className="watch-screen" aria-label="Watch screen" lang={language} tabIndex={0}>
          <WatchScreen state={state} now={now} />
        </section>
      </div>
    </section>
  );
}
