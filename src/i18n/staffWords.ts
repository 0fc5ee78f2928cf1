import {addWords} from '.';
import en from './locales/en/staff.json';
import fil from './locales/fil/staff.json';

addWords('staff', {en, fil});
