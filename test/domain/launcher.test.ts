import {once} from 'node:events';
import {createServer} from 'node:net';
import {checkSetup} from '../../dev/stack/prerequisites';

afterEach(() => jest.restoreAllMocks());

test('a busy port is named in one line', async () => {
  const other = createServer().listen(0, '127.0.0.1');
  await once(other, 'listening');
  const {port} = other.address();
  await expect(checkSetup({web: port}).finally(() => other.close())).rejects.toThrow(
    new RegExp(`^Port ${port} is in use.*$`),
  );
});

test('a missing prerequisite is named in one line', async () => {
  jest.replaceProperty(process, 'env', {PATH: '/nowhere'});
  await expect(checkSetup({})).rejects.toThrow(/^Java is missing.*$/);
});
