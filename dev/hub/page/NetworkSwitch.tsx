import { useEffect, useState } from 'react';
import type { HubEvent } from '../api';

export function NetworkSwitch() {
  const [isOnline, setIsOnline] = useState(true);

  useEffect(() => {
    const events = new EventSource('/api/events');
    events.onmessage = ({ data }: MessageEvent<string>) => {
      const event = JSON.parse(data) as HubEvent;
      if (event.type === 'network') setIsOnline(event.isOnline);
    };
    return () => events.close();
  }, []);

  function toggleNetwork() {
    setIsOnline(!isOnline);
    void fetch(`/api/network/${isOnline ? 'offline' : 'online'}`, { method: 'PUT' });
  }

  return (
    <label className="switch">
      <input type="checkbox" role="switch" checked={isOnline} onChange={toggleNetwork} />
      Phone network
    </label>
  );
}
