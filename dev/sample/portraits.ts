import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import type {Gender} from '../../domain/model/basics';

const DRAWN = {woman: 14, man: 10};

/** An illustrated face, as a JPEG in base64. */
export const portrait = (gender: Gender, index: number): string =>
  readFileSync(join(__dirname, 'portraits', `${gender}-${index % DRAWN[gender]}.jpg`), 'base64');
