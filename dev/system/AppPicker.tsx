import React, { useState } from 'react';
import { PICKER_SHEET } from '../../src/constants/strings';
import type { Selection } from '../../src/types/schedule';
import AppIcon, { type IconName } from '../phone/AppIcon';
import { APPS, CATEGORIES, SITES } from '../simulator/catalog';
import { BROWSER } from '../simulator/simulator';
import styles from './AppPicker.module.css';
import cells from './cells.module.css';
import { afterTap, type Choice, isTicked } from './pickerChoices';
import SheetBar from './SheetBar';
import SystemSheet from './SystemSheet';

interface AppPickerProps {
    current: Selection;
    onAnswer(picked: Selection | null): void;
}

const AppPicker: React.FC<AppPickerProps> = ({ current, onAnswer }) => {
    const [selection, setSelection] = useState(current);
    const handleCancel = () => onAnswer(null);

    const renderChoice = (choice: Choice, icon: IconName) => (
        <label key={choice.name} className={cells.cell}>
            <AppIcon name={icon} />
            <span className={cells.text}>
                {choice.kind === 'categoryTokens' ? <strong>All {choice.name}</strong> : choice.name}
            </span>
            <input
                className={styles.tick}
                type="checkbox"
                checked={isTicked(selection, choice)}
                onChange={() => setSelection(afterTap(selection, choice))}
            />
        </label>
    );

    return (
        <SystemSheet label={PICKER_SHEET.title} shape="page" onDismiss={handleCancel}>
            <SheetBar title={PICKER_SHEET.title} onCancel={handleCancel} onDone={() => onAnswer(selection)} />
            <div className={styles.list}>
                {CATEGORIES.map(category => (
                    <React.Fragment key={category}>
                        <h3>{category}</h3>
                        <div className={cells.group}>
                            {renderChoice({ kind: 'categoryTokens', name: category, category }, category)}
                            {APPS.filter(app => app.category === category).map(({ name }) =>
                                renderChoice({ kind: 'appTokens', name, category }, name),
                            )}
                        </div>
                    </React.Fragment>
                ))}
                <h3>Websites</h3>
                <div className={cells.group}>
                    {SITES.map(({ name, category }) =>
                        renderChoice({ kind: 'webDomainTokens', name, category }, BROWSER),
                    )}
                </div>
            </div>
        </SystemSheet>
    );
};

export default AppPicker;
