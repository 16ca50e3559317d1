import assert from "node:assert/strict";
import { connectionOf } from "./reactNativeModules.js";
import { textOf, viewsUnder } from "./renderer.js";

// Long enough for a debounce and a transition, and shorter than a toast.
const PAUSE_MS = 1500;

const isOutOfSight = ({ type, props }) =>
  type === "RNSScreen" && (props.activityState === 0 || props["aria-hidden"] === true);

/** Whether the view has this testID or label, or is a control whose text starts with it. */
const isNamed = (view, name) =>
  view.props.testID === name ||
  view.props.accessibilityLabel?.startsWith(name) ||
  (view.type === "RCTView" && view.props.accessible && textOf([view]).startsWith(name));

/** What a person can see and do in a running `app`. Each action waits for what follows from it. */
export function readerOf(app) {
  const { phone, screen } = app;
  const views = () => viewsUnder(screen.roots, isOutOfSight);
  const pause = () => app.run(PAUSE_MS);
  const text = () => textOf(views().filter(({ type }) => type === "RCTText"));

  /** The topmost view with a name, or one for which a function holds. */
  const query = (what) =>
    views().findLast(typeof what === "function" ? what : (view) => isNamed(view, what));
  const find = (what) => query(what) ?? assert.fail(`No ${what} in:\n${text()}\n${phone.errors}`);

  function send(what, name, event) {
    screen.send(find(what), name, event);
    return pause();
  }

  function emit(name, body) {
    app.emit(name, body);
    return pause();
  }

  return {
    views,
    text,
    query,
    find,
    send,
    emit,
    pause,

    async tap(what) {
      const view = find(what);
      const touch = { identifier: 0, pageX: 1, pageY: 1, timestamp: 1, target: view.tag };
      screen.send(view, "topTouchStart", { ...touch, touches: [touch], changedTouches: [touch] });
      await app.run(20);
      screen.send(view, "topTouchEnd", { ...touch, touches: [], changedTouches: [touch] });
      await pause();
    },

    type: (label, typed) =>
      send((view) => /TextInput/.test(view.type) && isNamed(view, label), "topChange", {
        text: typed,
        eventCount: 1,
      }),

    /** Android gives Back to an open dialog, and otherwise to the app. */
    back() {
      const isDialog = ({ type }) => /ModalHostView/.test(type);
      return query(isDialog) ? send(isDialog, "topRequestClose") : emit("hardwareBackPress");
    },

    answerPrompt(name, status) {
      assert.equal(phone.prompt?.name, name);
      phone.prompt.answer(status);
      phone.prompt = null;
      return pause();
    },

    setOnline(isOnline) {
      phone.isOnline = isOnline;
      return emit("netInfo.networkStatusDidChange", connectionOf(phone));
    },
  };
}
