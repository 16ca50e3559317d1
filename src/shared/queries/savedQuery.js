import { MINUTE } from "../../../contract/time";

const RETRY_EVERY_MS = MINUTE;

/** The records of an answer, which is one record or a list of them. */
export const recordsOf = (answer) => [answer ?? []].flat();

/** The backend could not renew it, and sent its last good copy. */
const isOldCopy = (answer) => recordsOf(answer).some((record) => record.stale);

/**
 * A query whose answer is kept on the device and held to `schema` on the way back. Queries that
 * share `savedAs` each start from the last answer that any of them had.
 */
export const savedQuery = ({ queryKey, queryFn, schema, freshForMs, savedAs = queryKey }) => ({
  queryKey,
  queryFn,
  staleTime: ({ state }) => (isOldCopy(state.data) ? 0 : freshForMs),
  refetchInterval: ({ state }) =>
    state.status === "error" || isOldCopy(state.data) ? RETRY_EVERY_MS : freshForMs,
  meta: { schema, savedAs },
});
