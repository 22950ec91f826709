import type { agenda as english } from '../en/agenda';
import type { Translation } from '../translation.type';

export const agenda: Translation<typeof english> = {};
