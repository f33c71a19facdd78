import React, { useState } from 'react';
import { ARTWORK } from '../phone/artwork';
import type { AppName } from '../simulator/catalog';
import styles from './GameBoard.module.css';

const PIECES = Array.from({ length: 20 }, (_, index) => index + 1);

interface GameBoardProps {
    name: AppName;
}

const GameBoard: React.FC<GameBoardProps> = ({ name }) => {
    const [moves, setMoves] = useState<number[]>([]);
    const boardsCleared = Math.floor(moves.length / PIECES.length);
    const taken = moves.slice(boardsCleared * PIECES.length);
    const { Glyph } = ARTWORK[name];

    const handleTake = (piece: number) => setMoves(taken.includes(piece) ? moves : [...moves, piece]);

    return (
        <>
            <div className={styles.board}>
                {PIECES.map(piece => (
                    <button
                        key={piece}
                        style={{ filter: `hue-rotate(${((piece * piece + boardsCleared) % 7) * 12}deg)` }}
                        aria-label={`Piece ${piece}`}
                        aria-pressed={taken.includes(piece)}
                        onClick={() => handleTake(piece)}>
                        <Glyph size={32} />
                    </button>
                ))}
            </div>
            <p className={styles.score} role="status">
                Level {boardsCleared + 1} · {moves.length * 10} points
            </p>
        </>
    );
};

export default GameBoard;
