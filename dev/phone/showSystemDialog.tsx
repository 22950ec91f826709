import { createRoot } from 'react-dom/client';
import './systemUi.css';

type SystemDialogContent = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
};

/** Stands in for a prompt of the operating system. Resolves to true when confirmed. */
export function showSystemDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
}: SystemDialogContent): Promise<boolean> {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);

  return new Promise(resolve => {
    root.render(
      <dialog
        className="system-dialog"
        aria-label={title}
        ref={dialog => dialog?.showModal()}
        onClose={event => {
          resolve(event.currentTarget.returnValue === 'confirm');
          root.unmount();
          container.remove();
        }}
      >
        <h2>{title}</h2>
        <p>{message}</p>
        <form method="dialog">
          {cancelLabel && <button>{cancelLabel}</button>}
          <button value="confirm">{confirmLabel}</button>
        </form>
      </dialog>,
    );
  });
}

/** Stands in for a visit to the system settings, after which the app is foregrounded. */
export async function showSettingsDialog(
  permissionLabel: string,
  grantPermission: () => unknown,
): Promise<void> {
  const isAllowed = await showSystemDialog({
    title: 'Phone settings',
    message: `Allow ${permissionLabel} for Steadyline?`,
    confirmLabel: 'Allow',
    cancelLabel: 'Not now',
  });
  if (isAllowed) {
    await grantPermission();
  }
  document.dispatchEvent(new Event('visibilitychange'));
}
