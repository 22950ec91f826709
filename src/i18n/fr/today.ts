import type { today as english } from '../en/today';
import type { Translation } from '../translation.type';

export const today: Translation<typeof english> = {};
