import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

// Codegen follows no imports, so these restate the port's types. The adapter fails to compile if they drift.
type Authorization = 'notDetermined' | 'denied' | 'approved';
type Refusal = 'unauthorized' | 'tooMany' | 'badInterval' | 'unknown';
type Selection = { appTokens: string[]; categoryTokens: string[]; webDomainTokens: string[] };
type DailyMonitor = { name: string; startMin: number; endMin: number; required: boolean };
type StatusReport = {
    authorization: Authorization;
    system: { monitors: string[]; oneShotEnds: number[]; shields: Selection };
};

export interface Spec extends TurboModule {
    requestAuthorization(): Promise<Authorization>;
    presentPicker(
        apps: string[],
        categories: string[],
        webDomains: string[],
        title: string,
        cancel: string,
        done: string,
    ): Promise<Selection | null>;
    // `register` is a C++ keyword.
    registerSchedule(monitors: DailyMonitor[], restart: boolean): Promise<Refusal | null>;
    unregister(names: string[]): Promise<void>;
    readStatus(): Promise<StatusReport>;
    clearAll(): Promise<void>;
    readonly onAuthorizationChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ScreenTime');
