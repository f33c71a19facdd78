/** Gives each distinct token a position, so that its 250 characters are stored once. */
export const createTokenTable = () => {
    const positions = new Map<string, number>();
    return {
        positionOf: (token: string): number => {
            let position = positions.get(token);
            if (position === undefined) {
                position = positions.size;
                positions.set(token, position);
            }
            return position;
        },
        tokens: (): string[] => [...positions.keys()],
    };
};
