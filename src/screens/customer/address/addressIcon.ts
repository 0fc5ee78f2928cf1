import type {IconName} from '../../../components';

export function addressIcon(label: string): IconName {
  if (/home|bahay|condo/i.test(label)) return 'home-outline';
  return /office|work|opisina|trabaho/i.test(label)
    ? 'office-building-outline'
    : 'map-marker-outline';
}
