import type { validation as english } from '../en/validation';
import type { Translation } from '../translation.type';

export const validation: Translation<typeof english> = {};
