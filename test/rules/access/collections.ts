/** Finds every collection that the product has, so that the table can't leave one out. */
import {readFileSync} from 'node:fs';
import {paths} from '../../../domain/paths';
import {queriesIn} from '../../support/queries';
import {parse, productFiles} from '../../support/source';

/** Each `match` with its parents, as in `users/ID/addresses/ID`. */
export function pathsInRules() {
  const rules = readFileSync('firestore.rules', 'utf8').replace(/\/\/ .*|'[^'\n]*'/g, '');
  const open = [];
  const found = [];
  for (const [token, path = ''] of rules.matchAll(/match (\S+) \{|[{}]/g)) {
    if (token === '}') open.pop();
    else open.push(path.replace(/\{\w+\}/g, 'ID'));
    if (path) found.push(open.join('').split('/documents/')[1]);
  }
  return found.filter(Boolean);
}

/** The same from the code. A query gives only the end of a path. */
export function pathsInCode() {
  const files = productFiles();
  const {callsOf, texts} = parse(files);
  return [
    ...Object.values(paths).map(pathOf => pathOf('ID', 'ID')),
    ...callsOf('top', 'under').map(call =>
      call.arguments.map(name => `${texts(name)}/ID`).join('/'),
    ),
    ...queriesIn(files).map(({collection}) => `${collection}/ID`),
  ];
}
