import React, { useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import DrawerHandle from './panel/DrawerHandle';
import Guide from './panel/Guide';
import Panel from './panel/Panel';
import Handset from './phone/Handset';

const MIN_WIDTH_FOR_DOCKED_PANEL = 800;
const MIN_WIDTH_FOR_GUIDE = 1180;

interface PreviewProps {
    onReset(): void;
}

const Preview: React.FC<PreviewProps> = ({ onReset }) => {
    const { width } = useWindowDimensions();
    const isDocked = width >= MIN_WIDTH_FOR_DOCKED_PANEL;
    const [drawerOpen, setDrawerOpen] = useState(false);
    const drawerHandle = useRef<HTMLButtonElement>(null);

    const handleClose = () => {
        setDrawerOpen(false);
        drawerHandle.current?.focus();
    };

    return (
        <>
            {width >= MIN_WIDTH_FOR_GUIDE && <Guide />}
            <Handset>
                {!isDocked && <DrawerHandle ref={drawerHandle} open={drawerOpen} onOpen={() => setDrawerOpen(true)} />}
            </Handset>
            {(isDocked || drawerOpen) && <Panel isDrawer={!isDocked} onClose={handleClose} onReset={onReset} />}
        </>
    );
};

export default Preview;
