import type { Appearance } from '../../constants/appearance';

export const COLLECTION_APPEARANCE: Appearance = {
  icon: 'beaker-outline',
  tone: 'amber',
};
