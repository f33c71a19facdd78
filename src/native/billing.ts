import type { Billing } from '../types/ports';
import NativeBilling from './specs/NativeBilling';
import { toUnsubscribe } from './subscription';

export const billing: Billing = {
    productId: NativeBilling.productId(),
    getPrice: () => NativeBilling.getPrice(),
    buy: () => NativeBilling.buy(),
    restore: () => NativeBilling.restore(),
    readOwnership: () => NativeBilling.readOwnership(),
    onOwnershipChange: listener => toUnsubscribe(NativeBilling.onOwnershipChange(listener)),
};
