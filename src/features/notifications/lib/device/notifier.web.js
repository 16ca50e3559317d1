import { HOUR, MINUTE } from "../../../../../contract/time";
import { createMemoryNotifier } from "./memoryNotifier";

// A page cannot schedule with the browser, so it keeps the schedule itself while it is open.

// A computer that slept through the time wakes to figures that are no longer true.
const MAX_LATE_MS = HOUR;

const memory = createMemoryNotifier();
const banners = new Map();
let timer;

async function display(delivery, { title, body }) {
  const { id } = delivery;
  // The tag makes several open tabs show one notification between them.
  const options = { body, tag: id, icon: document.querySelector("link[rel=icon]")?.href };
  banners.get(id)?.close();
  try {
    const banner = new Notification(title, options);
    banner.onclick = () => {
      window.focus();
      banner.close();
      memory.tap(delivery);
    };
    banners.set(id, banner);
  } catch {
    // Browsers on phones show notifications only through a service worker.
    await (await navigator.serviceWorker.getRegistration()).showNotification(title, options);
  }
}

function waitForNext() {
  clearTimeout(timer);
  const wait = memory.nextDueAt() - Date.now();
  // Timers stand still while the computer sleeps, so the clock is read again each minute.
  if (wait < Infinity) timer = setTimeout(deliverDue, Math.min(wait, MINUTE));
}

function deliverDue() {
  const now = Date.now();
  for (const entry of memory.fire(now)) {
    // Where it cannot be shown, "Send a test now" says so; here nobody is looking.
    if (now - entry.at <= MAX_LATE_MS) display(entry, entry).catch(() => {});
  }
  waitForNext();
}

export const notifier = {
  ...memory,

  schedule: (delivery, text) => memory.schedule(delivery, text).then(waitForNext),

  show: (delivery, text) => memory.show(delivery, text).then(() => display(delivery, text)),

  async permission({ ask } = {}) {
    if (!globalThis.Notification || !globalThis.isSecureContext) return "unsupported";
    const answer = ask ? await Notification.requestPermission() : Notification.permission;
    return answer === "default" ? "undetermined" : answer;
  },

  dismiss(id) {
    banners.get(id)?.close();
    banners.delete(id);
    return memory.dismiss(id);
  },
};
