import { useQuery } from '@tanstack/react-query';
import type { InboxMessage } from '../api';

async function fetchInbox(): Promise<InboxMessage[]> {
  const response = await fetch('/api/inbox');
  return (await response.json()) as InboxMessage[];
}

export function Inbox() {
  const { data: messages = [] } = useQuery({
    queryKey: ['inbox'],
    queryFn: fetchInbox,
    refetchInterval: 1000,
  });

  return (
    <section className="inbox" aria-label="Inbox">
      <div className="panel-heading">
        <h2>Inbox</h2>
      </div>
      {messages.length === 0 && <p>Activation codes and sign-in links appear here.</p>}
      {messages.map((message) => (
        <article key={message.id}>
          <h3>
            {message.channel === 'sms' ? 'SMS' : 'E-mail'} to {message.to}
          </h3>
          {message.link ? (
            <a href={message.link} target="_blank">
              {message.text}
            </a>
          ) : (
            <p>{message.text}</p>
          )}
        </article>
      ))}
    </section>
  );
}
