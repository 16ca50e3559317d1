import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as nextTurn } from "node:timers/promises";
import * as fc from "fast-check";
import { createFairQueue } from "./queue.js";

const [LIMIT, LIMIT_EACH] = [3, 2];

test("whoever comes, leaves or gives up, limits hold and nobody is left waiting", async () => {
  const step = fc.tuple(fc.constantFrom("come", "come", "leave", "give up"), fc.nat(20));
  async function holds(steps) {
    const enter = createFairQueue({ limit: LIMIT, limitEach: LIMIT_EACH, waiting: 2 });
    const inside = [];
    const waiting = new Set();
    async function come(client) {
      const controller = new AbortController();
      waiting.add(controller);
      const leave = await enter(client, controller.signal).catch(() => null);
      waiting.delete(controller);
      if (leave) inside.push({ client, leave });
    }
    const actions = {
      come: (n) => void come(n % 3),
      leave: (n) => inside.splice(n % inside.length, 1)[0]?.leave(),
      "give up": (n) => [...waiting][n % waiting.size]?.abort(),
    };
    for (const [action, n] of steps) {
      actions[action](n);
      await nextTurn();
      assert.ok(inside.length <= LIMIT);
      assert.ok(inside.filter(({ client }) => client === 0).length <= LIMIT_EACH);
    }
    while (inside.length > 0) await nextTurn(actions.leave(0));
    assert.equal(waiting.size, 0);
    for (const client of [0, 1, 2]) await come(client);
    assert.equal(inside.length, LIMIT);
  }
  const steps = fc.array(step, { maxLength: 40, size: "max" });
  await fc.assert(fc.asyncProperty(steps, holds), { seed: 1, numRuns: 200 });
});
