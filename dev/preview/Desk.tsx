import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {useRef} from 'react';
import {DevPanel} from './DevPanel';

const queryClient = new QueryClient();

export const Desk = () => {
  const frame = useRef<HTMLIFrameElement>(null);
  return (
    <main className="desk">
      <iframe ref={frame} title="Dialtide" src={window.location.href} />
      <QueryClientProvider client={queryClient}>
        <DevPanel getApp={() => frame.current?.contentWindow?.dialtide} />
      </QueryClientProvider>
    </main>
  );
};
