import type { ComponentType } from 'react';
import type { Role } from '../../../domain/auth/session';
import type { ScreenProps, StackParams } from '../../hooks/useAppNavigation';

/**
 * Who is using the app. "locked" is a shared device with nobody signed in, and "onboarding" is a
 * parent whose identity is not verified yet.
 */
export type Audience = 'signedOut' | 'locked' | 'onboarding' | Role;

export type RouteTable<Params> = {
  [Name in keyof Params & keyof StackParams]: {
    component: ComponentType<ScreenProps<Name>>;
    /** The deep-link path. Params appear in URLs, so they hold only ids and other plain strings. */
    path: string;
    audiences: readonly Audience[];
  };
};
