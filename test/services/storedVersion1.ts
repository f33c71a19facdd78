import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { createPhone, freshPhoneState } from '../standIns/phone';

const FOLDER = join(__dirname, '../fixtures/v1');

/** What version 1 stored, byte for byte, by key. Every later release must open it, so it is never regenerated. */
export const VERSION_1: Record<string, string> = Object.fromEntries(
    readdirSync(FOLDER).map(file => [basename(file, '.json'), readFileSync(join(FOLDER, file), 'utf8')]),
);

/** A phone at the moment that the data was stored, with its shields up and no monitors. */
export const phoneWithVersion1 = async () => {
    const state = freshPhoneState(Date.parse('2027-02-02T10:03:00-05:00'), 'America/New_York');
    const phone = createPhone({ ...state, store: { ...VERSION_1 }, authorization: 'approved' });
    await phone.ports.screenTime.register([], false);
    return phone;
};
