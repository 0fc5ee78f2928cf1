import paths from 'virtual:icon-paths';
import type {GlyphProps} from '../types';

export function Glyph({name, size, color}: GlyphProps) {
  return (
    <svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={style}>
      <path d={paths[name]} fill={color} />
    </svg>
  );
}

/** Lays out and stacks as a View does. */
const style = {flexShrink: 0, position: 'relative'} as const;
