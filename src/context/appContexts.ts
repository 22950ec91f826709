import { createContext, useContext, type Context } from 'react';
import type { Confirmation } from '../components/ConfirmationSheet';
import type { Profile } from '../domain/entities/profile';
import type { Localization } from '../i18n/localization';
import type { Services } from '../services/createServices';
import type { AppDependencies } from '../types/dependencies.type';

/** Resolves to the user's answer once the sheet is hidden. */
export type RequestConfirmation = (
  confirmation: Confirmation,
) => Promise<boolean>;

export const ConfirmationContext = createContext<RequestConfirmation | null>(
  null,
);
export const DependenciesContext = createContext<AppDependencies | null>(null);
export const LocalizationContext = createContext<Localization | null>(null);
export const ProfileContext = createContext<Profile | null>(null);
export const ServicesContext = createContext<Services | null>(null);

export function useRequiredContext<Value>(
  context: Context<Value | null>,
  contextName: string,
): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`${contextName} has no value above this component`);
  }
  return value;
}
