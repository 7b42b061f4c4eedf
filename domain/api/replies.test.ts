import { readdirSync } from 'node:fs';
import { newMachineSchema } from '../parts/machines';

const calls = readdirSync(__dirname)
  .filter((file) => !file.includes('.test.'))
  .flatMap((file) => Object.values(jest.requireActual(`./${file}`)))
  .flatMap((exported: any) => (exported.path ? [exported] : Object.values(exported)))
  .filter((call) => call?.path && call.reply);

/** The places where a reply would be turned down for a value or field that this app doesn't know. */
function closedPlaces({ def }, path) {
  if (def.type === 'catch') return [];
  if (['enum', 'literal'].includes(def.type) || def.catchall?.def.type === 'never') return [path];
  const fields = Object.entries(def.shape ?? {}).flatMap(([name, field]) =>
    closedPlaces(field, `${path}.${name}`),
  );
  const inner = [
    def.innerType,
    def.element,
    def.keyType,
    def.valueType,
    def.in,
    ...(def.options ?? []),
  ].filter(Boolean);
  return [...fields, ...inner.flatMap((schema) => closedPlaces(schema, path))].filter(
    (place) => place !== `${path}.${def.discriminator}`,
  );
}

test('every choice in every reply has a fallback for a value that a newer server adds', () => {
  expect(calls.length).toBeGreaterThan(50);
  expect(calls.flatMap(({ method, path, reply }) => closedPlaces(reply, `${method} ${path}`))).toEqual([]);
  expect(closedPlaces(newMachineSchema, 'input')).toEqual(['input.type']);
});
