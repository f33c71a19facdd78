export const succeeds = (step: Promise<unknown>): Promise<boolean> =>
    step.then(
        () => true,
        () => false,
    );
