import React from 'react';
import Launcher from '../phone/Launcher';
import Shieldable from '../phone/Shieldable';
import { APPS } from '../simulator/catalog';
import { BROWSER, SETTINGS } from '../simulator/simulator';
import { useSimulator } from '../simulator/SimulatorContext';
import Browser from './Browser';
import MadeUpApp from './MadeUpApp';
import SystemSettings from './SystemSettings';

interface OtherAppProps {
    name: string;
}

const OtherApp: React.FC<OtherAppProps> = ({ name }) => {
    const { switchTo } = useSimulator();
    if (name === SETTINGS) {
        return <SystemSettings />;
    }
    if (name === BROWSER) {
        return <Browser />;
    }
    const app = APPS.find(listed => listed.name === name);
    return app ? (
        <Shieldable target={{ app: name }} onClose={() => switchTo(null)}>
            <MadeUpApp app={app} />
        </Shieldable>
    ) : (
        <Launcher />
    );
};

export default OtherApp;
