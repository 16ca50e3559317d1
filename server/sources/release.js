/**
 * Gives a resizable buffer's memory back now, unless it has gone to another thread. The garbage
 * collector would let a hundred megabytes of finished downloads pile up first.
 */
export function release(buffer) {
  if (buffer.byteLength > 0) buffer.resize(0);
}
