import Hourglass from 'lucide-react-native/icons/hourglass';
import React from 'react';
import { useSimulated, useSimulator } from '../simulator/SimulatorContext';
import AppIcon, { type IconName } from './AppIcon';
import styles from './Launcher.module.css';

interface LauncherIconProps {
    name: IconName;
}

const LauncherIcon: React.FC<LauncherIconProps> = ({ name }) => {
    const { switchTo } = useSimulator();
    const shielded = useSimulated(({ phone }) => phone.settings.isShielded({ app: name }));
    return (
        <li>
            <button
                className={styles.app}
                data-shielded={shielded}
                aria-label={shielded ? `${name}, shielded` : name}
                onClick={() => switchTo(name)}>
                <AppIcon name={name} size={60} />
                <span className={styles.name}>
                    {shielded && <Hourglass size={9} strokeWidth={3} />}
                    {name}
                </span>
            </button>
        </li>
    );
};

export default LauncherIcon;
