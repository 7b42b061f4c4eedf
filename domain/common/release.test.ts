import { expo } from '../../app.json';
import { version } from '../../package.json';
import { RELEASE } from './release';

test('the package, the app and the sync agree on the release', () => {
  expect([version, expo.version]).toEqual([RELEASE, RELEASE]);
});
