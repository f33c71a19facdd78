import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import React, { useState } from 'react';
import AppIcon from '../phone/AppIcon';
import Shieldable from '../phone/Shieldable';
import { SITES } from '../simulator/catalog';
import { BROWSER } from '../simulator/simulator';
import cells from '../system/cells.module.css';
import AppPage from './AppPage';
import styles from './Browser.module.css';
import MadeUpApp from './MadeUpApp';

const Browser: React.FC = () => {
    const [site, setSite] = useState<(typeof SITES)[number] | null>(null);
    const handleBack = () => setSite(null);

    if (!site) {
        return (
            <AppPage name={BROWSER}>
                <h2>Bookmarks</h2>
                <div className={cells.group}>
                    {SITES.map(bookmark => (
                        <button key={bookmark.name} className={cells.cell} onClick={() => setSite(bookmark)}>
                            <AppIcon name={bookmark.app.name} />
                            <span className={cells.text}>{bookmark.name}</span>
                        </button>
                    ))}
                </div>
            </AppPage>
        );
    }
    return (
        <>
            <Shieldable target={{ site: site.name }} onClose={handleBack}>
                <MadeUpApp app={site.app} />
            </Shieldable>
            <div className={styles.toolbar}>
                <button aria-label="Back to bookmarks" onClick={handleBack}>
                    <ChevronLeft size={26} />
                </button>
                <p>{site.name}</p>
            </div>
        </>
    );
};

export default Browser;
