import React from 'react';

const RIDGES = [
    'M0 58Q22 38 44 56T100 48V100H0Z',
    'M0 50Q30 68 56 52T100 58V100H0Z',
    'M0 62L24 44 42 58 66 40 100 64V100H0Z',
];

interface LandscapeProps {
    variant: number;
}

/** Stands in for a photograph, in shades near the hue of the app around it. */
const Landscape: React.FC<LandscapeProps> = ({ variant }) => {
    const shade = (lightness: number, turn: number) => ({
        fill: `oklch(${lightness} 0.1 calc(var(--hue) + ${variant * 48 + turn}))`,
    });
    return (
        <svg viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice" aria-hidden>
            <rect width="100" height="100" style={shade(0.82, 30)} />
            <circle cx={28 + ((variant * 37) % 50)} cy="38" r="9" style={shade(0.97, 70)} />
            <path d={RIDGES[variant % RIDGES.length]} style={shade(0.6, 0)} />
            <path d={RIDGES[(variant + 1) % RIDGES.length]} transform="translate(0 15)" style={shade(0.4, -25)} />
        </svg>
    );
};

export default Landscape;
