import { AppState, Linking, type AppStateStatus } from 'react-native';
import { PICKER_SHEET } from '../../src/constants/strings';
import { ports } from '../../src/native/ports';
import NativeBilling from '../../src/native/specs/NativeBilling';
import NativeScreenTime from '../../src/native/specs/NativeScreenTime';
import type { Ownership } from '../../src/types/ports';
import { createEmitter } from './emitter';

const mockAuthorization = createEmitter();
const mockOwnership = createEmitter<Ownership>();

jest.mock('react-native-device-info', () => ({ getVersion: () => '2.3.4' }));
jest.mock('../../src/native/specs/NativeGroupStore', () => ({}));
jest.mock('../../src/native/specs/NativeWallClock', () => ({}));
jest.mock('../../src/native/specs/NativeScreenTime', () => ({
    requestAuthorization: jest.fn(),
    presentPicker: jest.fn(),
    registerSchedule: jest.fn(),
    unregister: jest.fn(),
    readStatus: jest.fn(),
    clearAll: jest.fn(),
    onAuthorizationChange: (listener: () => void) => mockAuthorization.subscribe(listener),
}));
jest.mock('../../src/native/specs/NativeBilling', () => ({
    productId: () => 'pro',
    getPrice: jest.fn(),
    buy: jest.fn(),
    restore: jest.fn(),
    readOwnership: jest.fn(),
    onOwnershipChange: (listener: () => void) => mockOwnership.subscribe(listener),
}));

const { screenTime, billing, device } = ports;
const selection = { appTokens: ['chat'], categoryTokens: ['games'], webDomainTokens: ['news'] };

describe('Screen Time', () => {
    const native = jest.mocked(NativeScreenTime);

    it('opens the picker with each kind of token and each label in its place', async () => {
        native.presentPicker.mockResolvedValue(null);
        await expect(screenTime.presentPicker(selection)).resolves.toBeNull();
        const { title, cancel, done } = PICKER_SHEET;
        expect(native.presentPicker).toHaveBeenCalledWith(['chat'], ['games'], ['news'], title, cancel, done);
    });

    it('hands back refusals as values', async () => {
        const monitors = [{ name: 'window.0.60', startMin: 0, endMin: 60, required: true }];
        native.registerSchedule.mockResolvedValue('tooMany');
        native.requestAuthorization.mockResolvedValue('denied');
        await expect(screenTime.register(monitors, true)).resolves.toBe('tooMany');
        await expect(screenTime.requestAuthorization()).resolves.toBe('denied');
        expect(native.registerSchedule).toHaveBeenCalledWith(monitors, true);
    });

    it('joins the permission and the system into one reading', async () => {
        const system = { monitors: ['window.0.60'], oneShotEnds: [1], shields: selection };
        native.readStatus.mockResolvedValue({ authorization: 'approved', system });
        await expect(screenTime.readStatus()).resolves.toEqual({ authorization: 'approved', ...system });
    });

    it('lets a failure reach the caller', async () => {
        native.clearAll.mockRejectedValue(new Error('not cleared'));
        native.unregister.mockRejectedValue(new Error('not stopped'));
        await expect(screenTime.clearAll()).rejects.toThrow('not cleared');
        await expect(screenTime.unregister(['window.0.60'])).rejects.toThrow('not stopped');
        expect(native.unregister).toHaveBeenCalledWith(['window.0.60']);
    });

    it('tells of a change of permission until unsubscribed', () => {
        const listener = jest.fn();
        const unsubscribe = screenTime.onAuthorizationChange(listener);
        mockAuthorization.emit();
        unsubscribe();
        mockAuthorization.emit();
        expect(listener).toHaveBeenCalledTimes(1);
    });
});

describe('Billing', () => {
    it('gives each answer of the store', async () => {
        const native = jest.mocked(NativeBilling);
        native.getPrice.mockResolvedValue('9,99 €');
        native.buy.mockResolvedValue('pending');
        native.restore.mockResolvedValue('nothingFound');
        native.readOwnership.mockResolvedValue('unknown');
        const answers = [
            billing.productId,
            billing.getPrice(),
            billing.buy(),
            billing.restore(),
            billing.readOwnership(),
        ];
        expect(await Promise.all(answers)).toEqual(['pro', '9,99 €', 'pending', 'nothingFound', 'unknown']);
    });

    it('tells of a refund until unsubscribed', () => {
        const seen: Ownership[] = [];
        const unsubscribe = billing.onOwnershipChange(ownership => seen.push(ownership));
        mockOwnership.emit('revoked');
        unsubscribe();
        mockOwnership.emit('owned');
        expect(seen).toEqual(['revoked']);
    });
});

describe('the device', () => {
    it('knows the version and opens Settings', () => {
        device.openSettings();
        expect(device.appVersion).toBe('2.3.4');
        expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    });

    it('counts only becoming active as coming to the foreground', () => {
        const listener = jest.fn();
        device.onForeground(listener);
        const [[, onStateChange]] = jest.mocked(AppState.addEventListener<'change'>).mock.calls;
        const states: AppStateStatus[] = ['inactive', 'background', 'active'];
        states.forEach(state => onStateChange(state));
        expect(listener).toHaveBeenCalledTimes(1);
    });
});
