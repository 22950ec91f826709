import type { care as english } from '../en/care';
import type { Translation } from '../translation.type';

export const care: Translation<typeof english> = {};
