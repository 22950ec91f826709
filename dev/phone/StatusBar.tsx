import { format } from 'date-fns/format';
import { useSyncExternalStore, type ReactElement } from 'react';
import './statusBar.css';

function subscribeToClock(listener: () => void): () => void {
  const intervalId = setInterval(listener, 1000);
  return () => clearInterval(intervalId);
}

function createMaskImage(time: string): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg">
    <text x="28" y="28" font-family="Helvetica, Arial, sans-serif" font-size="15" font-weight="bold">${time}</text>
    <svg x="100%" overflow="visible">
      <rect x="-52" y="17" width="21" height="11" rx="3" />
      <rect x="-30" y="20.5" width="2" height="4" rx="1" />
    </svg>
  </svg>`;
  return `url("data:image/svg+xml,${encodeURIComponent(svg)}")`;
}

export function StatusBar(): ReactElement {
  const time = useSyncExternalStore(subscribeToClock, () =>
    format(new Date(), 'HH:mm'),
  );

  return (
    <div className="status-bar" style={{ maskImage: createMaskImage(time) }} />
  );
}
