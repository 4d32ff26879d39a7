// On a phone worklets run on another JavaScript runtime, which receives only each worklet's
// source text and closure. A function without the 'worklet' directive fails there and nowhere else.
import { runInContext } from 'node:vm';
import { isSharedValue } from 'react-native-reanimated';

export interface Worklet {
  name: string;
  __closure?: unknown[];
  __initData?: { code: string };
}

export function listFirstArguments(...hooks: unknown[]): unknown[] {
  return hooks.flatMap(hook => (hook as jest.Mock).mock.calls.map(([argument]) => argument));
}

/** Describes each plain function that `value` reaches. The values in `visited` are skipped. */
export function findWorkletViolations(
  value: unknown,
  path: string,
  visited: Set<unknown>,
): string[] {
  if (visited.has(value) || isSharedValue(value) || Object(value) !== value) {
    return [];
  }
  visited.add(value);
  if (typeof value !== 'function') {
    return Object.values(value as object).flatMap(child =>
      findWorkletViolations(child, path, visited),
    );
  }
  const { name, __closure: closure, __initData: initData } = value as Worklet;
  const ownPath = `${path} > ${name}`;
  if (initData === undefined) {
    return [`${ownPath} is not a worklet`];
  }
  return (closure ?? []).flatMap(child =>
    child === undefined
      ? [`${ownPath} captures a value before its definition`]
      : findWorkletViolations(child, ownPath, visited),
  );
}

/** Rebuilds `value` in `runtime` as react-native-worklets does: from source text and frozen copies. */
export function copyToRuntime(value: unknown, runtime: object): unknown {
  if (typeof value === 'function') {
    const { __closure: closure, __initData: initData } = value as Worklet;
    return runInContext(initData!.code, runtime).bind({
      __closure: copyToRuntime(closure, runtime),
    });
  }
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  const copy = Array.isArray(value) ? [] : {};
  const entries = Object.entries(value).map(([key, child]) => [key, copyToRuntime(child, runtime)]);
  return Object.freeze(Object.assign(copy, Object.fromEntries(entries)));
}
