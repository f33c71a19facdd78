/** Gives each distinct token a position, so that its 250 characters are stored once. */
export const createTokenTable = () => {
    const positions = new Map<string, number>();
    return {
        positionOf: (token: string): number => {
            const position = positions.get(token) ?? positions.size;
            positions.set(token, position);
            return position;
        },
        tokens: (): string[] => [...positions.keys()],
    };
};
