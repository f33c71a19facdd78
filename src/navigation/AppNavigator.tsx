import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import React from 'react';
import DialogHost from '../components/DialogHost';
import NoticeHost from '../components/NoticeHost';
import { useSnapshot } from '../context/BlockerContext';
import { useLook } from '../context/LookContext';
import EditorScreen from '../screens/EditorScreen';
import HomeScreen from '../screens/HomeScreen';
import OnboardingScreen from '../screens/OnboardingScreen';
import PaywallScreen from '../screens/PaywallScreen';
import SettingsScreen from '../screens/SettingsScreen';
import type { Routes } from '../types/navigation';

const Stack = createNativeStackNavigator<Routes>();

const AppNavigator: React.FC = () => {
    const { scheme, palette, motionMs } = useLook();
    const onboarded = useSnapshot(snapshot => snapshot.onboarded);
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    const reduceMotion = motionMs === 0;
    return (
        <NavigationContainer
            theme={{ ...base, colors: { ...base.colors, background: palette.canvas } }}
            documentTitle={{ enabled: false }}>
            <Stack.Navigator
                screenOptions={{
                    headerShown: false,
                    statusBarStyle: scheme === 'dark' ? 'light' : 'dark',
                    animation: reduceMotion ? 'none' : 'default',
                }}>
                {onboarded ? (
                    <>
                        <Stack.Screen name="Home" component={HomeScreen} />
                        <Stack.Screen name="Editor" component={EditorScreen} />
                        <Stack.Screen
                            name="Paywall"
                            component={PaywallScreen}
                            options={{ animation: reduceMotion ? 'none' : 'slide_from_bottom' }}
                        />
                        <Stack.Screen name="Settings" component={SettingsScreen} />
                    </>
                ) : (
                    <Stack.Screen name="Onboarding" component={OnboardingScreen} />
                )}
            </Stack.Navigator>
            <DialogHost />
            <NoticeHost />
        </NavigationContainer>
    );
};

export default AppNavigator;
