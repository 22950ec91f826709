import type { nutrition as english } from '../en/nutrition';
import type { Translation } from '../translation.type';

export const nutrition: Translation<typeof english> = {};
