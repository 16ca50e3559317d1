// Piscina loads this file with require(). Node 20 aborts the whole process if a worker is stopped
// while it require()s an ES module, so the parser comes in through import().
module.exports = import("./parseTask.js").then(({ parseTask }) => parseTask);
