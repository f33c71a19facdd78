import React, { useRef, useState } from 'react';
import DrawerHandle from './panel/DrawerHandle';
import Guide from './panel/Guide';
import Panel from './panel/Panel';
import Handset from './phone/Handset';

interface PreviewProps {
    onReset(): void;
}

const Preview: React.FC<PreviewProps> = ({ onReset }) => {
    const [drawerOpen, setDrawerOpen] = useState(false);
    const drawerHandle = useRef<HTMLButtonElement>(null);

    const handleClose = () => {
        setDrawerOpen(false);
        drawerHandle.current?.focus();
    };

    return (
        <>
            <Guide />
            <Handset>
                <DrawerHandle ref={drawerHandle} open={drawerOpen} onOpen={() => setDrawerOpen(true)} />
            </Handset>
            <Panel open={drawerOpen} onClose={handleClose} onReset={onReset} />
        </>
    );
};

export default Preview;
