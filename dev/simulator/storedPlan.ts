import { readStored, type Stored } from '../../test/standIns/core/stored';
import type { Phone } from '../../test/standIns/phone';

/** What the extensions would read. Null when there is no plan, or it is unreadable. */
export const storedPlan = (phone: Phone): Stored | null => {
    try {
        return readStored(phone.host);
    } catch {
        return null;
    }
};
