type Listener<Value> = (value: Value) => void;

/** A native module's event, as JavaScript sees it. */
export const createEmitter = <Value = void>() => {
    const listeners = new Set<Listener<Value>>();
    return {
        listeners,
        subscribe: (listener: Listener<Value>) => {
            listeners.add(listener);
            return { remove: () => listeners.delete(listener) };
        },
        emit: (value: Value) => [...listeners].forEach(listener => listener(value)),
    };
};
