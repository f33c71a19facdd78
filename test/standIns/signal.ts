/** Listeners may be async: `emit` resolves once they have all finished. */
export const createSignal = <Args extends unknown[] = []>() => {
    const listeners = new Set<(...args: Args) => unknown>();
    return {
        on(listener: (...args: Args) => unknown): () => void {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        async emit(...args: Args): Promise<void> {
            await Promise.all([...listeners].map(listener => listener(...args)));
        },
    };
};
