/** Each file in `released/` holds documents as a release stored them. Never edit one: add another. */
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {modelOf} from '../support/models';

const folder = join(__dirname, 'released');

test.each(readdirSync(folder))("the documents in %s open whole with today's models", file => {
  const documents = Object.entries(JSON.parse(readFileSync(join(folder, file), 'utf8')));
  expect(documents.length).toBeGreaterThan(20);
  // Equal, since the product doesn't parse them: a schema's default would fill in nothing there.
  for (const [path, stored] of documents) expect(modelOf(path).parse(stored)).toEqual(stored);
});
