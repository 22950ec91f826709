import type { lock as english } from '../en/lock';
import type { Translation } from '../translation.type';

export const lock: Translation<typeof english> = {};
