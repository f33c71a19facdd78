import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

// Codegen follows no imports, so these restate the port's types. The adapter fails to compile if they drift.
type PurchaseResult = 'purchased' | 'pending' | 'cancelled' | 'unavailable' | 'failed';
type RestoreResult = 'purchased' | 'nothingFound' | 'cancelled' | 'unavailable' | 'failed';
type Ownership = 'owned' | 'revoked' | 'unknown';

export interface Spec extends TurboModule {
    productId(): string;
    getPrice(): Promise<string | null>;
    buy(): Promise<PurchaseResult>;
    restore(): Promise<RestoreResult>;
    readOwnership(): Promise<Ownership>;
    readonly onOwnershipChange: CodegenTypes.EventEmitter<Ownership>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Billing');
