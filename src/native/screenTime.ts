import { PICKER_SHEET } from '../constants/strings';
import type { ScreenTime } from '../types/ports';
import NativeScreenTime from './specs/NativeScreenTime';
import { toUnsubscribe } from './subscription';

export const screenTime: ScreenTime = {
    requestAuthorization: () => NativeScreenTime.requestAuthorization(),
    presentPicker: ({ appTokens, categoryTokens, webDomainTokens }) => {
        const { title, cancel, done } = PICKER_SHEET;
        return NativeScreenTime.presentPicker(appTokens, categoryTokens, webDomainTokens, title, cancel, done);
    },
    register: (monitors, restart) => NativeScreenTime.registerSchedule(monitors, restart),
    unregister: names => NativeScreenTime.unregister(names),
    readStatus: async () => {
        const { authorization, system } = await NativeScreenTime.readStatus();
        return { authorization, ...system };
    },
    clearAll: () => NativeScreenTime.clearAll(),
    onAuthorizationChange: listener => toUnsubscribe(NativeScreenTime.onAuthorizationChange(listener)),
};
