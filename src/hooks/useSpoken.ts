import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** Has VoiceOver read out text as it appears, since iOS alone ignores `aria-live`. */
export function useSpoken(text: string | null | undefined | false): void {
  useEffect(() => {
    if (text && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibilityWithOptions(text, {queue: true});
  }, [text]);
}
