/** A clock ring, open for one stretch, round a sun on still water. The app and the icon script both draw from this. */
export const MARK = {
    size: 120,
    ring: { path: 'M104.15 36.53A50 50 0 1 1 60 10M85.75 17.14h.01', width: 8 },
    sun: 'M42 63a2 2 0 0 1-2-2 20 20 0 0 1 40 0 2 2 0 0 1-2 2Z',
    water: { path: 'M35 72H85M49 84H71', width: 6 },
};
