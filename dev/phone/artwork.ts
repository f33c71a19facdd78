import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Camera from 'lucide-react-native/icons/camera';
import Cog from 'lucide-react-native/icons/cog';
import Fish from 'lucide-react-native/icons/fish';
import Flame from 'lucide-react-native/icons/flame';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Gavel from 'lucide-react-native/icons/gavel';
import Gem from 'lucide-react-native/icons/gem';
import Globe from 'lucide-react-native/icons/globe';
import Heart from 'lucide-react-native/icons/heart';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Mail from 'lucide-react-native/icons/mail';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Mic from 'lucide-react-native/icons/mic';
import Music from 'lucide-react-native/icons/music';
import Newspaper from 'lucide-react-native/icons/newspaper';
import PenLine from 'lucide-react-native/icons/pen-line';
import Pizza from 'lucide-react-native/icons/pizza';
import Play from 'lucide-react-native/icons/play';
import Popcorn from 'lucide-react-native/icons/popcorn';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Sprout from 'lucide-react-native/icons/sprout';
import Star from 'lucide-react-native/icons/star';
import Trophy from 'lucide-react-native/icons/trophy';
import Tv from 'lucide-react-native/icons/tv';
import Users from 'lucide-react-native/icons/users';
import type { CSSProperties } from 'react';
import type { AppName, Category } from '../simulator/catalog';

export type ArtworkName = AppName | Category | 'Settings' | 'Browser' | 'Screen Time';

/** Without a hue it is grey. */
export const ARTWORK: Record<ArtworkName, { Glyph: LucideIcon; hue?: number }> = {
    'Endless Feed': { Glyph: Heart, hue: 0 },
    'Hot Takes': { Glyph: Flame, hue: 42 },
    'Group Chat': { Glyph: MessagesSquare, hue: 165 },
    'Photo Wall': { Glyph: Camera, hue: 285 },
    'Tiny Clips': { Glyph: Play, hue: 315 },
    'Next Episode': { Glyph: Tv, hue: 262 },
    Earworms: { Glyph: Music, hue: 60 },
    'Long Talks': { Glyph: Mic, hue: 200 },
    'Gem Tumble': { Glyph: Gem, hue: 225 },
    'Star Sweep': { Glyph: Star, hue: 72 },
    'Idle Patch': { Glyph: Sprout, hue: 140 },
    'Pond Dash': { Glyph: Fish, hue: 345 },
    'Daily Churn': { Glyph: Newspaper, hue: 22 },
    'Extra Time': { Glyph: Trophy, hue: 155 },
    'Slow Pages': { Glyph: BookOpen, hue: 300 },
    'Full Trolley': { Glyph: ShoppingCart, hue: 245 },
    'Last Bid': { Glyph: Gavel, hue: 185 },
    'Snack Run': { Glyph: Pizza, hue: 35 },
    'Inbox Pile': { Glyph: Mail, hue: 272 },
    'Loose Notes': { Glyph: PenLine, hue: 80 },
    Social: { Glyph: Users, hue: 350 },
    Entertainment: { Glyph: Popcorn, hue: 30 },
    Games: { Glyph: Gamepad2, hue: 260 },
    News: { Glyph: Newspaper, hue: 200 },
    Shopping: { Glyph: ShoppingBag, hue: 65 },
    Productivity: { Glyph: Briefcase, hue: 150 },
    Settings: { Glyph: Cog },
    Browser: { Glyph: Globe, hue: 250 },
    'Screen Time': { Glyph: Hourglass, hue: 285 },
};

/** Sets the variables from which the stylesheets mix an app's colours. */
export const colorsOf = (name: ArtworkName): CSSProperties => {
    const { hue } = ARTWORK[name];
    return { '--hue': hue ?? 0, '--chroma': hue === undefined ? 0 : 0.18 } as CSSProperties;
};
