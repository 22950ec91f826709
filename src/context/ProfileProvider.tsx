import { useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import type { Profile } from '../domain/entities/profile';
import { useServices } from '../hooks/useServices';
import { ProfileContext } from './appContexts';

type Props = { initialProfile: Profile | null; children: ReactNode };

export function ProfileProvider({
  initialProfile,
  children,
}: Props): ReactElement {
  const services = useServices();
  const { data: profile } = useQuery({
    queryKey: ['currentProfile'],
    queryFn: () => services.profile.findProfile(),
    initialData: initialProfile,
    // No screen offers Retry for this query, and navigation depends on it.
    retry: true,
    // With the default of 0, the query expires during the first render, which then runs twice.
    gcTime: Infinity,
  });
  return <ProfileContext value={profile}>{children}</ProfileContext>;
}
