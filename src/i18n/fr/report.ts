import type { report as english } from '../en/report';
import type { Translation } from '../translation.type';

export const report: Translation<typeof english> = {};
