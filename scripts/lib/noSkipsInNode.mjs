/** A reporter for Node's test runner that fails the run on a skipped test. */
export default async function* noSkips(events) {
  for await (const { type, data } of events) {
    if (type !== "test:pass" || !(data.skip || data.todo)) continue;
    process.exitCode = 1;
    yield `No test may be skipped here: ${data.name}\n`;
  }
}
