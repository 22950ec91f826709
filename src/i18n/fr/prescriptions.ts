import type { prescriptions as english } from '../en/prescriptions';
import type { Translation } from '../translation.type';

export const prescriptions: Translation<typeof english> = {};
