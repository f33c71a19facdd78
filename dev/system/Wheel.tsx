import React, { useRef, useState } from 'react';
import { wrap } from '../../src/utils/localTime';
import styles from './Wheel.module.css';

const ROW_PIXELS = 32;
const ROW_DEGREES = 20;
const DRAWN_ROWS = [-4, -3, -2, -1, 0, 1, 2, 3, 4];
const DRAG_THRESHOLD_PIXELS = 4;
/** A flick carries on for this long at the speed it was let go. */
const COAST_MS = 100;

interface Drag {
    startY: number;
    from: number;
    pressedRow: number;
    lastY: number;
    lastAt: number;
    speed: number;
}

const draggedTo = ({ from, startY, lastY }: Drag): number => from + (startY - lastY) / ROW_PIXELS;

interface WheelProps {
    label: string;
    rows: string[];
    index: number;
    onChange(index: number): void;
}

const Wheel: React.FC<WheelProps> = ({ label, rows, index, onChange }) => {
    // In rows. It runs on past either end, so that the drum never spins back, and is fractional under a finger.
    const [position, setPosition] = useState(index);
    const [dragging, setDragging] = useState(false);
    const drag = useRef<Drag | null>(null);
    const scrolled = useRef(0);
    const nearest = Math.round(position);
    const limit = (row: number) => (rows.length > 2 ? row : Math.min(Math.max(row, 0), rows.length - 1));

    const settleOn = (row: number) => {
        const settled = limit(Math.round(row));
        setPosition(settled);
        onChange(wrap(settled, rows.length));
    };

    const handleKeyDown = (event: React.KeyboardEvent) => {
        const steps = {
            ArrowUp: 1,
            ArrowDown: -1,
            PageUp: 3,
            PageDown: -3,
            Home: -index,
            End: rows.length - 1 - index,
        }[event.key];
        if (steps !== undefined) {
            event.preventDefault();
            settleOn(nearest + steps);
        }
    };

    // One row at a time, whether from a mouse's notch or a trackpad's many small steps.
    const handleWheel = ({ deltaY }: React.WheelEvent) => {
        scrolled.current += deltaY;
        if (Math.abs(scrolled.current) >= ROW_PIXELS) {
            settleOn(nearest + Math.sign(scrolled.current));
            scrolled.current = 0;
        }
    };

    const handlePointerDown = ({ currentTarget, target, pointerId, clientY, timeStamp }: React.PointerEvent) => {
        currentTarget.setPointerCapture(pointerId);
        const pressedRow = Number((target as HTMLElement).dataset.row ?? nearest);
        drag.current = { startY: clientY, from: nearest, pressedRow, lastY: clientY, lastAt: timeStamp, speed: 0 };
    };

    const handlePointerMove = ({ clientY, timeStamp }: React.PointerEvent) => {
        const held = drag.current;
        if (held && (dragging || Math.abs(clientY - held.startY) > DRAG_THRESHOLD_PIXELS)) {
            const speed = (held.lastY - clientY) / Math.max(timeStamp - held.lastAt, 16);
            drag.current = { ...held, lastY: clientY, lastAt: timeStamp, speed };
            setDragging(true);
            setPosition(limit(draggedTo(drag.current)));
        }
    };

    const handleRelease = ({ timeStamp }: React.PointerEvent) => {
        const held = drag.current;
        drag.current = null;
        setDragging(false);
        if (held) {
            const coast = held.speed * Math.max(0, COAST_MS - (timeStamp - held.lastAt));
            settleOn(held.lastY === held.startY ? held.pressedRow : draggedTo(held) + coast / ROW_PIXELS);
        }
    };

    return (
        <div
            className={styles.wheel}
            data-dragging={dragging}
            role="spinbutton"
            tabIndex={0}
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={rows.length - 1}
            aria-valuenow={index}
            aria-valuetext={rows[index]}
            onKeyDown={handleKeyDown}
            onWheel={handleWheel}
            onPointerDown={handlePointerDown}
            onPointerMove={handlePointerMove}
            onPointerUp={handleRelease}
            onPointerCancel={handleRelease}>
            {DRAWN_ROWS.map(offset => nearest + offset)
                .filter(row => limit(row) === row)
                .map(row => (
                    <span
                        key={row}
                        data-row={row}
                        data-chosen={row === nearest}
                        style={{ transform: `rotateX(${(position - row) * ROW_DEGREES}deg) translateZ(94px)` }}
                        aria-hidden>
                        {rows[wrap(row, rows.length)]}
                    </span>
                ))}
        </div>
    );
};

export default Wheel;
