/** A `jest.mock` factory result: the real module, with spies around the functions `exportNames`. */
export function spyOnExports(moduleName: string, exportNames: string[]) {
  const library = jest.requireActual(moduleName);
  const spies = exportNames.map(name => [name, { value: jest.fn(library[name]) }]);
  return Object.create(library, Object.fromEntries(spies));
}
