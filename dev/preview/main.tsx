import {createRoot} from 'react-dom/client';

const WIDE_WINDOW = 800;

async function start() {
  const root = createRoot(document.getElementById('root') as HTMLElement);
  // The frame is an iframe, so that the app's window, and its sheets, are phone-sized.
  if (window.self === window.top && window.innerWidth >= WIDE_WINDOW) {
    const {Desk} = await import('./Desk');
    root.render(<Desk />);
  } else {
    const {PreviewApp} = await import('./PreviewApp');
    root.render(<PreviewApp />);
  }
}

start();
