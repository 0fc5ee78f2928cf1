import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Art} from '../../domain/model/catalogue';
import aircon from '../assets/art/aircon.svg';
import cleaning from '../assets/art/cleaning.svg';
import hair from '../assets/art/hair.svg';
import laundry from '../assets/art/laundry.svg';
import logo from '../assets/art/logo.svg';
import massage from '../assets/art/massage.svg';
import nails from '../assets/art/nails.svg';
import waxing from '../assets/art/waxing.svg';
import bell from '../assets/drawings/bell.svg';
import calendar from '../assets/drawings/calendar.svg';
import chat from '../assets/drawings/chat.svg';
import cloud from '../assets/drawings/cloud.svg';
import cup from '../assets/drawings/cup.svg';
import gift from '../assets/drawings/gift.svg';
import heart from '../assets/drawings/heart.svg';
import map from '../assets/drawings/map.svg';
import search from '../assets/drawings/search.svg';
import wallet from '../assets/drawings/wallet.svg';
import {TILES} from '../theme';

const DRAWINGS = {
  aircon,
  cleaning,
  hair,
  laundry,
  massage,
  nails,
  waxing,
  logo,
  bell,
  calendar,
  chat,
  cloud,
  cup,
  gift,
  heart,
  map,
  search,
  wallet,
};

export type DrawingName = keyof typeof DRAWINGS;

export const Drawing = memo(function Drawing({name, size}: {name: DrawingName; size: number}) {
  const Picture = DRAWINGS[name];
  return (
    <View aria-hidden>
      <Picture width={size} height={size} />
    </View>
  );
});

/** A category's drawing on its own colour. */
export const ArtTile = ({art, size = 48}: {art: Art; size?: number}) => (
  <View
    style={[
      styles.tile,
      {width: size, height: size, borderRadius: size * 0.28, backgroundColor: TILES[art]},
    ]}
  >
    <Drawing name={art} size={size * 0.8} />
  </View>
);

const styles = StyleSheet.create({tile: {alignItems: 'center', justifyContent: 'center'}});
