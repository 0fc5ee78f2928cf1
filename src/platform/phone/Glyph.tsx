import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import type {GlyphProps} from '../types';

export const Glyph = (props: GlyphProps) => (
  <MaterialDesignIcons {...props} aria-hidden accessible={false} />
);
