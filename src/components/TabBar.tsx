import type {BottomTabBarProps, BottomTabNavigationOptions} from '@react-navigation/bottom-tabs';
import {useState} from 'react';
import {Animated, View} from 'react-native';
import {between, useMotion} from '../hooks/useMotion';
import {COLUMN, RADIUS, themed} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const HEIGHT = 62;
const MARGIN = 14;
const INSET = 5;

/** What the floating bar covers at the bottom of a screen. */
export const TAB_BAR_ROOM = HEIGHT + MARGIN;

export const tabOptions = (
  title: string,
  icon: IconName,
  activeIcon: IconName,
): BottomTabNavigationOptions => ({
  title,
  headerShown: false,
  tabBarIcon: ({focused}) => (
    <Icon name={focused ? activeIcon : icon} colour={focused ? 'primary' : 'muted'} />
  ),
});

function FloatingBar({state, descriptors, navigation, insets}: BottomTabBarProps) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const tabWidth = width / state.routes.length;
  const translateX = between(useMotion(state.index), 0, tabWidth);

  return (
    <View style={[styles.dock, {bottom: Math.max(insets.bottom, MARGIN)}]}>
      <View style={styles.bar}>
        <View
          role="tablist"
          style={styles.tabs}
          onLayout={({nativeEvent: {layout}}) => layout.width > 0 && setWidth(layout.width)}
        >
          <Animated.View style={[styles.pill, {width: tabWidth, transform: [{translateX}]}]} />
          {state.routes.map((route, index) => {
            const focused = index === state.index;
            const options = descriptors[route.key]?.options;
            return (
              <Touchable
                key={route.key}
                role="tab"
                aria-selected={focused}
                onPress={() => navigation.navigate(route.name)}
                style={styles.tab}
              >
                {options?.tabBarIcon?.({focused, color: '', size: 0})}
                <Text
                  kind="tab"
                  colour={focused ? 'primary' : 'muted'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.15}
                >
                  {options?.title}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

/** For a tab navigator's `tabBar`. */
export const floatingTabBar = (props: BottomTabBarProps) => <FloatingBar {...props} />;

const useStyles = themed(({colours, raisedShadow}) => ({
  dock: {
    position: 'absolute',
    left: MARGIN,
    right: MARGIN,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: COLUMN - 2 * MARGIN,
    height: HEIGHT,
    padding: INSET,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.card,
    boxShadow: raisedShadow,
  },
  tabs: {flex: 1, flexDirection: 'row'},
  pill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: RADIUS.round,
    backgroundColor: colours.primaryTint,
  },
  tab: {flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round},
}));
