import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import React from 'react';
import styles from './Panel.module.css';

interface DrawerHandleProps {
    ref: React.Ref<HTMLButtonElement>;
    open: boolean;
    onOpen(): void;
}

const DrawerHandle: React.FC<DrawerHandleProps> = ({ ref, open, onOpen }) => (
    <button ref={ref} className={styles.handle} aria-expanded={open} onClick={onOpen}>
        <SlidersHorizontal size={14} />
        Simulator
    </button>
);

export default DrawerHandle;
