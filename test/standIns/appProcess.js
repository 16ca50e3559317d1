import { nativeModules } from "./nativeModules";
import * as backend from "./fixedBackend";

const NEVER = new Promise(() => {});

// These hold none of the app's state, and loading them anew would take most of a test's time.
const LIBRARIES = Object.fromEntries(
  [
    "@tanstack/react-query",
    "dayjs",
    "dayjs/locale/ru",
    "dayjs/plugin/utc",
    "i18next",
    "intl-pluralrules",
    "react",
    "valibot",
    "zustand",
    "zustand/middleware",
  ].map((name) => [name, jest.requireActual(name)]),
);

/** One life of the app's JavaScript: fresh modules, started through the real entry file. */
export class AppProcess {
  tasks = new Map();
  listeners = { state: new Set(), tap: new Set() };
  handler = null;
  lastResponse = null;
  isMounted = false;
  isDead = false;

  constructor(phone) {
    this.phone = phone;
    // Hermes keeps the zone that it started in.
    this.zone = phone.os.zone;
    jest.resetModules();
    const modules = {
      ...LIBRARIES,
      ...nativeModules(phone, this),
      "../../src/app/App": () => null,
      "../../src/shared/lib/api": backend,
    };
    for (const [name, module] of Object.entries(modules)) jest.doMock(name, () => module);
    for (const [path, make] of Object.entries(phone.replaced)) {
      jest.doMock(`../../src/${path}`, () => make(this));
    }
    require("../../index");
  }

  /** A module of this process, by its path under src/. */
  load(path) {
    return require(`../../src/${path}`);
  }

  /** Functions that cross to the native side: they are logged, and can be the process's last. */
  native(functions) {
    const wrap =
      (name, run) =>
      async (...values) => {
        if (this.isDead) return NEVER;
        const { calls, beforeCall } = this.phone;
        calls.push(name);
        await beforeCall?.(name, ...values);
        if (this.isDead) return NEVER;
        return run(...values);
      };
    return Object.fromEntries(
      Object.entries(functions).map(([name, run]) => [name, wrap(name, run)]),
    );
  }

  listen(event, listener) {
    this.listeners[event].add(listener);
    return { remove: () => this.listeners[event].delete(listener) };
  }

  emit(event, value) {
    [...this.listeners[event]].forEach((listener) => listener(value));
  }
}
