import { createContext, useContext } from 'react';

/** A context, and a hook for it that throws outside its provider. */
export const createGuardedContext = <Value>(providerName: string) => {
    const Context = createContext<Value | undefined>(undefined);
    const useGuarded = (): Value => {
        const value = useContext(Context);
        if (value === undefined) {
            throw new Error(`This component needs a ${providerName} above it`);
        }
        return value;
    };
    return [Context, useGuarded] as const;
};
