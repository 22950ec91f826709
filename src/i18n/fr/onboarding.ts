import type { onboarding as english } from '../en/onboarding';
import type { Translation } from '../translation.type';

export const onboarding: Translation<typeof english> = {};
