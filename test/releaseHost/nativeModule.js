/** A native module that answers with `members`, and does nothing when asked for anything else. */
export const nativeModule = (members = {}) =>
  new Proxy(members, {
    get(target, name) {
      if (name in target || typeof name === "symbol" || name === "then") return target[name];
      if (name === "getConstants") return () => ({});
      return name.endsWith("Async") ? async () => null : () => {};
    },
  });

/** Makes each module when it is first asked for. Names that match `absent` are not in a release. */
export function moduleRegistry(create, absent) {
  const modules = new Map();
  return new Proxy(
    {},
    {
      get(_, name) {
        if (typeof name !== "string" || absent.test(name)) return undefined;
        if (!modules.has(name)) modules.set(name, nativeModule(create(name)));
        return modules.get(name);
      },
    },
  );
}
