import { useContext } from 'react';
import { ProfileContext, useRequiredContext } from '../context/appContexts';
import type { Profile } from '../domain/entities/profile';

export function useProfile(): Profile {
  return useRequiredContext(ProfileContext, 'ProfileContext');
}

/** For screens that also open before setup. */
export function useOptionalProfile(): Profile | null {
  return useContext(ProfileContext);
}
