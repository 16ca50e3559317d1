/** A Jest reporter that fails the run on a skipped test. */
module.exports = class NoSkips {
  onRunComplete(_contexts, { numPendingTests, numTodoTests }) {
    this.skipped = numPendingTests + numTodoTests;
    if (this.skipped) console.error(`No test may be skipped here, and ${this.skipped} were.`);
  }

  getLastError() {
    return this.skipped ? new Error("Tests were skipped") : undefined;
  }
};
