const SWEEP_MS = 50;

/**
 * Gives a `close()` that finishes the requests under way. Node alone would then wait for kept-alive
 * connections, and for those that a browser opened and never used.
 */
export function gracefulClose(app) {
  const sockets = new Set();
  app.server.on("connection", (socket) => {
    sockets.add(socket);
    socket.once("close", () => sockets.delete(socket));
  });

  function dropIdleConnections() {
    app.server.closeIdleConnections();
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }

  return async function close() {
    const sweep = setInterval(dropIdleConnections, SWEEP_MS);
    await app.close();
    clearInterval(sweep);
  };
}
