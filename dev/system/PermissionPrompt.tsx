import React from 'react';
import styles from './PermissionPrompt.module.css';
import SystemSheet from './SystemSheet';

const TITLE = '“Stillhour” Would Like to Access Screen Time';

interface PermissionPromptProps {
    onAnswer(allowed: boolean): void;
}

const PermissionPrompt: React.FC<PermissionPromptProps> = ({ onAnswer }) => (
    <SystemSheet label={TITLE} shape="alert" onDismiss={() => onAnswer(false)}>
        <div className={styles.question}>
            <h2>{TITLE}</h2>
            <p>With Screen Time access, “Stillhour” can limit the use of the apps and websites that you choose.</p>
        </div>
        <div className={styles.answers}>
            <button onClick={() => onAnswer(false)}>Don’t Allow</button>
            <button onClick={() => onAnswer(true)}>Continue</button>
        </div>
    </SystemSheet>
);

export default PermissionPrompt;
