import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ProFeature, ScheduleDraft } from './schedule';

export type Routes = {
    Onboarding: undefined;
    Home: undefined;
    Editor: { draft: ScheduleDraft };
    Paywall: { feature?: ProFeature };
    Settings: undefined;
};

export type Navigator = NativeStackNavigationProp<Routes>;

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
