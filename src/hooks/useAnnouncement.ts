import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** iOS has no live regions, so VoiceOver has to be told when text appears. */
export const useAnnouncement = (text: string): void =>
    useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
