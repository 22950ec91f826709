import type { FlagStore } from '../types/device.type';

/** True with no profile means that an erase committed but did not finish. */
const ERASE_STARTED_FLAG = 'eraseStarted';

export async function hasEraseStarted(flagStore: FlagStore): Promise<boolean> {
  return (await flagStore.getFlag(ERASE_STARTED_FLAG)) === 'true';
}

export function setEraseStarted(
  flagStore: FlagStore,
  hasStarted: boolean,
): Promise<void> {
  return flagStore.setFlag(ERASE_STARTED_FLAG, String(hasStarted));
}
