import React from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import Splash from './src/components/Splash';
import { BlockerProvider } from './src/context/BlockerContext';
import { DialogProvider } from './src/context/DialogContext';
import { LookProvider } from './src/context/LookContext';
import { NoticeProvider } from './src/context/NoticeContext';
import { PortsProvider } from './src/context/PortsContext';
import AppNavigator from './src/navigation/AppNavigator';
import type { Ports } from './src/types/ports';

interface AppProps {
    ports: Ports;
}

const App: React.FC<AppProps> = ({ ports }) => (
    <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <PortsProvider value={ports}>
                <BlockerProvider whileLoading={<Splash />}>
                    <LookProvider>
                        <NoticeProvider>
                            <DialogProvider>
                                <AppNavigator />
                            </DialogProvider>
                        </NoticeProvider>
                    </LookProvider>
                </BlockerProvider>
            </PortsProvider>
        </SafeAreaProvider>
    </GestureHandlerRootView>
);

export default App;
