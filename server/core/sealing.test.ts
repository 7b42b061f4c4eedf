import { seal, unseal } from './sealing';

const KEY = Buffer.alloc(32, 7);

test('a CAD key in the form that 0.1.0 stored still opens', () => {
  const stored = 'Ss58EQSAASsKogaNk9VVqWsJLuhm1qNJpgqgi8Am//GK7/J2VKJaBuNPCotVxDIVraJHztyKIaHErVkrvg==';
  expect(unseal(KEY, 'team', stored)).toEqual({ accessKey: 'a', secretKey: 's' });
});

test('a value opens only with its key, and for its owner', () => {
  const sealed = seal(KEY, 'team', 'value');
  expect(unseal(KEY, 'team', sealed)).toBe('value');
  expect(() => unseal(KEY, 'another team', sealed)).toThrow();
  expect(() => unseal(Buffer.alloc(32, 8), 'team', sealed)).toThrow();
});
