import React, { useEffect, useState } from 'react';
import type { ShieldFace } from '../../test/standIns/core/contract';
import type { Target } from '../../test/standIns/shieldSettings';
import { useLocalMinute, useSimulator } from '../simulator/SimulatorContext';
import { storedPlan } from '../simulator/storedPlan';
import styles from './Shield.module.css';
import StillhourMark from './StillhourMark';

interface ShieldProps {
    target: Target;
    onClose(): void;
}

const Shield: React.FC<ShieldProps> = ({ target, onClose }) => {
    const { phone } = useSimulator();
    const minute = useLocalMinute();
    const [face, setFace] = useState<ShieldFace | null>(null);
    const colors = storedPlan(phone)?.plan.colors;

    useEffect(() => {
        phone.open(target).then(setFace);
    }, [phone, target, minute]);

    const handlePrimary = async () => {
        if ((await phone.tapPrimary(target)) === 'refused') {
            onClose();
        } else {
            setFace(await phone.open(target));
        }
    };

    return (
        <section
            className={styles.shield}
            style={{ background: colors?.background, color: colors?.title }}
            aria-label="Shield"
            data-scheme="dark"
            data-dark>
            {face && (
                <>
                    <div className={styles.message}>
                        <StillhourMark size={88} />
                        <h1>{face.title}</h1>
                        <p style={{ color: colors?.body }}>{face.body}</p>
                    </div>
                    <button
                        className={styles.primary}
                        style={{ background: colors?.button, color: colors?.buttonLabel }}
                        onClick={handlePrimary}>
                        {face.primary}
                    </button>
                    {face.secondary && <button onClick={onClose}>{face.secondary}</button>}
                </>
            )}
        </section>
    );
};

export default Shield;
