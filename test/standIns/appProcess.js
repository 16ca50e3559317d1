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
    "make-plural/cardinals",
    "react",
    "react/jsx-runtime",
    "react-test-renderer",
    "valibot",
    "zustand",
    "zustand/middleware",
    "zustand/react/shallow",
  ].map((name) => [name, jest.requireActual(name)]),
);

// Nothing is drawn, so elements need no classes.
const PLAIN_JSX = {
  "nativewind/jsx-runtime": LIBRARIES["react/jsx-runtime"],
  "react-native-css-interop/jsx-runtime": LIBRARIES["react/jsx-runtime"],
};

/** One life of the app's JavaScript: fresh modules, started through the real entry file. */
export class AppProcess {
  tasks = new Map();
  listeners = { state: new Set(), tap: new Set() };
  handler = null;
  lastResponse = null;
  isMounted = false;
  tree = null;
  isDead = false;

  constructor(phone) {
    this.phone = phone;
    // Hermes keeps the zone that it started in.
    this.zone = phone.os.zone;
    jest.resetModules();
    const modules = {
      ...LIBRARIES,
      ...PLAIN_JSX,
      ...nativeModules(phone, this),
      "../../src/app/App": () => null,
      "../../src/shared/lib/api": { ...backend, getRecord: (...values) => this.request(values) },
      "../../src/shared/styles/fonts": { loadFonts() {} },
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

  /** Starts the app's root, unless it has been started. */
  async mount() {
    if (this.isMounted) return;
    this.isMounted = true;
    this.tree = await require("./simulatedRoot").mountApp();
  }

  end() {
    this.isDead = true;
    this.tree?.unmount();
    for (const path of Object.keys(this.phone.replaced)) jest.dontMock(`../../src/${path}`);
    // The query library's own state is shared with the next process.
    LIBRARIES["@tanstack/react-query"].focusManager.setFocused(undefined);
  }

  /** A call to the backend. One that is open when the network is cut hears nothing more. */
  async request(values) {
    if (this.isDead) return NEVER;
    if (this.phone.isCutOff) throw new Error("Network Error");
    const answer = backend.getRecord(...values);
    await answer.catch(() => {});
    return this.isDead || this.phone.isCutOff ? NEVER : answer;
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
