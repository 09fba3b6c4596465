import {useMutation, useQuery} from '@tanstack/react-query';
import {originAt} from '../addresses';
import {TEST_LOGINS, TEST_PASSWORD} from '../logins';
import type {ReceivedMail} from '../receivedMail';
import {ports} from './ports';
import {chosenPosition, POSITION_KEY, POSITIONS} from './switchedPosition';

const POLL_MS = 1500;
const SLOW_SWITCH = `${originAt(ports.marketplaces)}/control/slow`;

async function ask<T>(url: string, method = 'GET', body?: object): Promise<T> {
  const response = await fetch(url, {
    method,
    ...(body && {
      body: JSON.stringify(body),
      headers: {'content-type': 'application/json'},
    }),
  });
  return response.json();
}

function usePolled<T>(url: string) {
  return useQuery({
    queryKey: [url],
    queryFn: () => ask<T>(url),
    refetchInterval: POLL_MS,
  });
}

interface DevPanelProps {
  getApp(): Window['dialtide'];
}

export const DevPanel = ({getApp}: DevPanelProps) => {
  const control = originAt(ports.control);
  const mail = usePolled<ReceivedMail[]>(`${control}/mail`).data ?? [];
  const jobs = usePolled<string[]>(`${control}/jobs`).data ?? [];
  const slow = usePolled<{source: string | null}>(SLOW_SWITCH);
  const handOff = useQuery({
    queryKey: ['handOff'],
    queryFn: () => getApp()?.handOffs.at(-1) ?? '',
    refetchInterval: POLL_MS,
  }).data;
  const job = useMutation({
    mutationFn: (name: string) => ask(`${control}/jobs/${name}`, 'POST'),
  });

  return (
    <aside className="panel">
      <h1>Dialtide preview</h1>
      <p>Sample news, prices, listings, dealers and members are fictional.</p>

      <h2>Test logins</h2>
      {Object.entries(TEST_LOGINS).map(([role, {email}]) => (
        <button
          key={role}
          title={email}
          onClick={() => getApp()?.signIn(email)}>
          {role}
        </button>
      ))}
      <button onClick={() => getApp()?.signOut()}>guest</button>
      <p>
        {TEST_LOGINS.collector.email} / {TEST_PASSWORD}
      </p>

      <h2>Position</h2>
      <select
        aria-label="Position"
        defaultValue={chosenPosition()}
        onChange={event =>
          localStorage.setItem(POSITION_KEY, event.target.value)
        }>
        {Object.keys(POSITIONS).map(name => (
          <option key={name}>{name}</option>
        ))}
      </select>

      <h2>Slow marketplace</h2>
      <select
        aria-label="Slow marketplace"
        value={slow.data?.source ?? ''}
        onChange={event =>
          ask(SLOW_SWITCH, 'PUT', {source: event.target.value || null}).then(
            () => slow.refetch(),
          )
        }>
        <option value="">none</option>
        {['ebay', 'etsy', 'rakuten'].map(source => (
          <option key={source}>{source}</option>
        ))}
      </select>

      <h2>Run a job</h2>
      {jobs.map(name => (
        <button
          key={name}
          disabled={job.isPending}
          onClick={() => job.mutate(name)}>
          {name}
        </button>
      ))}
      <p>
        {job.isPending
          ? 'Running…'
          : job.error?.message ?? JSON.stringify(job.data)}
      </p>

      <h2>Handed to another app</h2>
      <p>
        {handOff?.startsWith('http') ? (
          <a href={handOff} target="_blank" rel="noreferrer">
            {handOff}
          </a>
        ) : (
          handOff || 'Nothing yet.'
        )}
      </p>

      <h2>Received mail</h2>
      {mail.length === 0 && <p>Nothing yet.</p>}
      {mail.slice(0, 5).map(({to, subject, text}, index) => (
        <article key={mail.length - index}>
          <b>{subject}</b>
          <p>To {to.join(', ')}</p>
          <p>{text}</p>
        </article>
      ))}
    </aside>
  );
};
