/** A `jest.mock` factory result: the real module, with spies around the hooks `hookNames`. */
export function spyOnHooks(moduleName: string, hookNames: string[]) {
  const library = jest.requireActual(moduleName);
  const spies = hookNames.map(name => [name, { value: jest.fn(library[name]) }]);
  return Object.create(library, Object.fromEntries(spies));
}
