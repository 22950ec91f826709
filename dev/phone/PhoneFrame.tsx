import type { ReactElement } from 'react';
import { formatPreviewUrl, type PreviewOptions } from '../previewOptions';
import './phoneFrame.css';

type Props = { options: PreviewOptions };

const SCENARIO_LINKS = [
  {
    scenario: undefined,
    title: 'Your own diary',
    description: 'Starts as a first launch and is kept in this browser',
  },
  {
    scenario: 'adult',
    title: 'Camille',
    description: 'Parenteral nutrition and a stoma, 90 days',
  },
  {
    scenario: 'child',
    title: 'Noé',
    description: 'A 9 kg child on parenteral and enteral nutrition',
  },
  {
    scenario: 'empty',
    title: 'Empty diary',
    description: 'A profile and no entries',
  },
  {
    scenario: 'tenYears',
    title: 'Ten years',
    description: '40 entries a day and 1,000 photos; slow to generate',
  },
] as const;

const PERMISSION_LINKS = [
  { name: 'notifications', title: 'Notifications' },
  { name: 'exactAlarms', title: 'Exact alarms' },
  { name: 'camera', title: 'Camera' },
  { name: 'gallery', title: 'Gallery' },
] as const;

/** The app runs in an iframe, so that its sheets and window dimensions stay phone-sized. */
export function PhoneFrame({ options }: Props): ReactElement {
  return (
    <main className="phone-frame">
      <iframe
        title="Steadyline"
        src={formatPreviewUrl({ ...options, statusBar: true })}
      />
      <nav>
        <h1>Steadyline</h1>
        <p>A browser preview of the phone app. Samples reset on reload.</p>
        {SCENARIO_LINKS.map(({ scenario, title, description }) => (
          <a
            key={title}
            className="scenario"
            href={formatPreviewUrl({ scenario })}
            aria-current={scenario === options.scenario}
          >
            <strong>{title}</strong>
            {description}
          </a>
        ))}
        <h2>Deny a permission</h2>
        {PERMISSION_LINKS.map(({ name, title }) => (
          <a
            key={name}
            className="permission"
            href={formatPreviewUrl({
              ...options,
              [name]: options[name] === 'denied' ? undefined : 'denied',
            })}
            aria-current={options[name] === 'denied'}
          >
            {title}
          </a>
        ))}
      </nav>
    </main>
  );
}
