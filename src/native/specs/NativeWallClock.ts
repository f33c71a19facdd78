import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
    offsetAt(instant: number): number;
    // Every Objective-C object already has a method named `zone`.
    zoneId(): string;
    uses24Hours(): boolean;
    readonly onChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WallClock');
