/** Time that moves only when the next timer is run. */
export class Clock {
  #timers = new Map();
  #lastId = 0;

  constructor(now) {
    this.now = now;
  }

  set(task, ms, { repeats = false } = {}) {
    this.#timers.set(++this.#lastId, { task, ms, repeats, at: this.now + Math.max(ms || 0, 0) });
    return this.#lastId;
  }

  clear = (id) => void this.#timers.delete(id);

  runNext() {
    const [id, timer] = [...this.#timers].reduce((a, b) => (b[1].at < a[1].at ? b : a));
    this.now = timer.at;
    if (timer.repeats) timer.at += Math.max(timer.ms, 1);
    else this.clear(id);
    timer.task();
  }
}
