import { createContext, useContext, type Context } from 'react';

import type { Capabilities } from '../native/capabilities';
import type { Account } from './account';

/** A context that is always provided, and the hook that reads it. */
export function requiredContext<Value>(name: string): [Context<Value | undefined>, () => Value] {
  const context = createContext<Value | undefined>(undefined);
  function useValue(): Value {
    const value = useContext(context);
    if (value === undefined) throw new Error(`No ${name} has been provided.`);
    return value;
  }
  return [context, useValue];
}

export const [CapabilitiesContext, useCapabilities] = requiredContext<Capabilities>('capabilities');
export const [AccountContext, useAccount] = requiredContext<Account>('account');

/** The open project, under which queries are cached. Null outside any project. */
export const ProjectIdContext = createContext<string | null>(null);
