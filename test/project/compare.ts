/** No fault, or one that gives both values. */
export const differs = (subject: string, actual: unknown, expected: unknown): string[] => {
    const [has, wants] = [actual, expected].map(value => JSON.stringify(value));
    return has === wants ? [] : [`${subject} is ${has}, not ${wants}`];
};

/** One fault for each item that only one of the lists holds. */
export const strays = (subject: string, actual: string[], expected: string[]): string[] => [
    ...expected.filter(item => !actual.includes(item)).map(item => `${subject}: ${item} is missing`),
    ...actual.filter(item => !expected.includes(item)).map(item => `${subject}: ${item} does not belong`),
];
