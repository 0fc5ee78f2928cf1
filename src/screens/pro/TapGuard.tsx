import {useEffect, useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Column} from '../../components';

const DOUBLE_TAP_MS = 700;

/**
 * Ignores taps for a moment after it appears, so that the second half of a double tap never lands
 * on a button that has just taken another's place. A new `key` starts the moment again.
 */
export function TapGuard({children}: {children: ReactNode}) {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Column gap={8} style={!settled && styles.deaf}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({deaf: {pointerEvents: 'none'}});
