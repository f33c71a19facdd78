import React from 'react';
import type { BackdropProps } from '../../src/types/ports';
import styles from './Backdrop.module.css';

const Backdrop: React.FC<BackdropProps> = () => <div className={styles.backdrop} />;

export default Backdrop;
