import type { charts as english } from '../en/charts';
import type { Translation } from '../translation.type';

export const charts: Translation<typeof english> = {};
