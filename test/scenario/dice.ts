/** Random choices that are the same for the same seed, on every machine. */
export const createDice = (seed: number) => {
    // Lehmer's generator. Squaring spreads neighbouring seeds, whose streams would otherwise move in step.
    const modulus = 2 ** 31 - 1;
    let state = (((seed * 7919 + 1_000_003) % 90_000_049) ** 2 % (modulus - 1)) + 1;

    const fraction = (): number => {
        state = (state * 48271) % modulus;
        return state / modulus;
    };
    /** Both ends are included. */
    const between = (min: number, max: number): number => min + Math.floor(fraction() * (max - min + 1));
    const chance = (probability: number): boolean => fraction() < probability;

    return {
        fraction,
        between,
        chance,
        oneOf: <T>(choices: readonly T[]): T => choices[between(0, choices.length - 1)],
        someOf: <T>(choices: readonly T[], probability: number): T[] => choices.filter(() => chance(probability)),
    };
};

export type Dice = ReturnType<typeof createDice>;
