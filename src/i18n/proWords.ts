import {addWords} from '.';
import en from './locales/en/pro.json';
import fil from './locales/fil/pro.json';

addWords('pro', {en, fil});
