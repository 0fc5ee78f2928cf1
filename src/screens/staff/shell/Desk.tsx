/**
 * The console is one stack at every width, so each view has one address. At a desk that stack is
 * the right-hand pane, and the side bar and the open section's list are drawn around it.
 */
import {useIsFocused, type Route} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {EmptyState} from '../../../components';
import {useWords} from '../../../hooks/useWords';
import {themed} from '../../../theme';
import {AttentionList} from '../attention/AttentionList';
import {BookingList} from '../bookings/BookingList';
import {CategoryList} from '../catalogue/CategoryList';
import {PayoutList} from '../money/PayoutList';
import {RefundList} from '../money/RefundList';
import {ProList} from '../pros/ProList';
import {SettingsList} from '../settings/SettingsList';
import {OpenRoute} from './Item';
import {useDesk} from './Pane';
import {sectionOf} from './sections';
import {SideBar} from './SideBar';

const LISTS = {
  Attention: {List: AttentionList, drawing: 'bell'},
  StaffBookings: {List: BookingList, drawing: 'calendar'},
  Pros: {List: ProList, drawing: 'heart'},
  Catalogue: {List: CategoryList, drawing: 'gift'},
  Refunds: {List: RefundList, drawing: 'wallet'},
  Payouts: {List: PayoutList, drawing: 'wallet'},
  More: {List: SettingsList, drawing: 'cup'},
} as const;

/** A section with nothing open: its list on a phone, and at a desk a word on what the list opens. */
export function SectionScreen({route: {name}}: {route: {name: keyof typeof LISTS}}) {
  const styles = useStyles();
  const {t} = useWords();
  const {List, drawing} = LISTS[name];
  if (!useDesk()) return <List />;
  return (
    <View role="main" style={styles.blank}>
      <EmptyState
        drawing={drawing}
        title={t('staff.choose.title')}
        body={t(`staff.choose.${name}`)}
      />
    </View>
  );
}

function Desk({route, children}: {route?: Route<string>; children: ReactNode}) {
  const styles = useStyles();
  const {t} = useWords();
  const section = useDesk() && route && sectionOf(route);
  const List = section && section !== 'Overview' && LISTS[section].List;
  return (
    <SafeAreaView edges={section ? undefined : []} style={styles.desk}>
      {section && <SideBar current={section} />}
      {List && (
        <View role="region" aria-label={t(`staff.sections.${section}`)} style={styles.list}>
          <OpenRoute value={route}>
            <List />
          </OpenRoute>
        </View>
      )}
      <View style={styles.stack}>{children}</View>
    </SafeAreaView>
  );
}

/** For the stack's `layout`. */
export const deskLayout = ({
  state,
  children,
}: {
  state: {index: number; routes: Route<string>[]};
  children: ReactNode;
}) => <Desk route={state.routes[state.index]}>{children}</Desk>;

/** At a desk the stack grows with every click, so what is covered is let go, with its listeners. */
function WhileOnTop({children}: {children: ReactNode}) {
  const focused = useIsFocused();
  return !useDesk() || focused ? children : null;
}

/** For `screenLayout`. Its key starts a pane afresh when it turns to another record. */
export const paneLayout = ({route, children}: {route: Route<string>; children: ReactNode}) => (
  <WhileOnTop key={JSON.stringify(route.params)}>{children}</WhileOnTop>
);

const useStyles = themed(({colours}) => ({
  desk: {flex: 1, flexDirection: 'row', backgroundColor: colours.card},
  list: {flex: 3, maxWidth: 540, borderRightWidth: 1, borderColor: colours.line},
  stack: {flex: 4},
  blank: {flex: 1, backgroundColor: colours.card},
}));
