import type { Ports } from '../types/ports';
import Backdrop from './Backdrop';
import { billing } from './billing';
import { clock } from './clock';
import DatePicker from './DatePicker';
import { device } from './device';
import { screenTime } from './screenTime';
import store from './specs/NativeGroupStore';
import TimePicker from './TimePicker';

export const ports: Ports = { store, screenTime, billing, clock, device, TimePicker, DatePicker, Backdrop };
