import type { Refusal } from './ports';
import type { ProFeature, Selection, TokenKind } from './schedule';
import type { LocalMinute } from './time';

/** An iOS cap that a change would pass. */
export type Limit =
    | { cap: 'items'; tokenKind: TokenKind; count: number; names: string[] }
    | { cap: 'times'; count: number }
    | { cap: 'planSize' }
    | { cap: 'startNow' };

/** Anything but `ok` changed nothing. */
export type Outcome =
    | { kind: 'ok' }
    | { kind: 'invalid'; message: string }
    | { kind: 'strict'; until: LocalMinute }
    | { kind: 'paywall'; feature: ProFeature }
    | { kind: 'limit'; limit: Limit }
    /** It would lock at once or for longer. Ask, then repeat the call as confirmed. */
    | { kind: 'confirm'; until: LocalMinute }
    /** iOS would not arm the end of a Start now. */
    | { kind: 'refused'; refusal: Refusal }
    | { kind: 'storageFailed' };

export type PickOutcome =
    | { kind: 'cancelled' }
    | { kind: 'failed' }
    | {
          kind: 'picked';
          /** Goes into the draft, with `needsRepick` cleared. */
          selection: Selection;
          /** Set when the pick dropped items that a strict lock put back. */
          keptUntil: LocalMinute | null;
      };

/** What Remove all could not clear. */
export type Leftover = 'data' | 'monitors' | 'shields' | 'unconfirmed';
