import { Platform } from 'react-native';
import { serverAddressField } from './serverAddress';

test.each([
  ['192.168.1.20:8080', 'http://192.168.1.20:8080'],
  [' 10.99.99.5/app/ ', 'http://10.99.99.5'],
  ['172.31.0.1', 'http://172.31.0.1'],
  ['[fd12:3456::1]:8080', 'http://[fd12:3456::1]:8080'],
  ['Pit-Laptop:8080', 'http://pit-laptop:8080'],
  ['pit-laptop.local:8080', 'http://pit-laptop.local:8080'],
  ['172.32.0.1', 'https://172.32.0.1'],
  ['203.0.113.7:8080', 'https://203.0.113.7:8080'],
  ['[2001:db8::1]', 'https://[2001:db8::1]'],
  ['10.example.org', 'https://10.example.org'],
  ['parts.myteam.org', 'https://parts.myteam.org'],
  ['http://203.0.113.7:8080', 'http://203.0.113.7:8080'],
])('“%s” means %s', (typed, address) => expect(serverAddressField.parse(typed)).toBe(address));

test.each(['my server', 'ftp://parts.myteam.org', '192.168.1.300', 'http://'])(
  '“%s” is no address',
  (typed) => expect(serverAddressField.safeParse(typed).error.issues[0].message).toMatch(/^Enter an address/),
);

test('plain HTTP to a name that iOS would refuse says so there, and works on Android', () => {
  const { data, error } = serverAddressField.safeParse('http://parts.school.lan:8080');
  expect(data ?? error.issues[0].message).toMatch(
    Platform.OS === 'ios' ? /won’t use plain HTTP.*IP address/ : 'http://parts.school.lan:8080',
  );
});
