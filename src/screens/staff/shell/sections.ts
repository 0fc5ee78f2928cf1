import {CommonActions, getFocusedRouteNameFromRoute, type Route} from '@react-navigation/native';
import type {IconName} from '../../../components';
import type {Params} from '../../../navigation/routes';

interface Section {
  icon: IconName;
  /** On a phone, the others are reached from More. */
  tab: boolean;
  /** The screen that its list opens. */
  detail?: keyof Params;
}

/** In the side bar's order, by route name. */
export const SECTIONS = {
  Attention: {icon: 'alert-circle-outline', tab: true, detail: 'Case'},
  StaffBookings: {icon: 'calendar-check-outline', tab: true, detail: 'Booking'},
  Pros: {icon: 'account-hard-hat-outline', tab: true, detail: 'StaffPro'},
  Catalogue: {icon: 'tag-outline', tab: false, detail: 'StaffCategory'},
  Refunds: {icon: 'cash-refund', tab: false, detail: 'Refund'},
  Payouts: {icon: 'wallet-outline', tab: false, detail: 'StaffPayout'},
  Overview: {icon: 'chart-line', tab: false, detail: undefined},
  More: {icon: 'cog-outline', tab: true, detail: undefined},
} satisfies Record<string, Section>;

export type SectionName = keyof typeof SECTIONS;

export const SECTION_NAMES = Object.keys(SECTIONS) as SectionName[];

export function sectionOf(route: Route<string>): SectionName {
  const name =
    route.name === 'Console' ? (getFocusedRouteNameFromRoute(route) ?? 'Attention') : route.name;
  return SECTION_NAMES.find(each => each === name || SECTIONS[each].detail === name) ?? 'More';
}

export const goToSection = (name: SectionName) =>
  SECTIONS[name].tab
    ? CommonActions.navigate('Console', {screen: name})
    : CommonActions.navigate(name);
