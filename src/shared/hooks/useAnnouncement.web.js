// A browser speaks what has the role "alert" or "status" by itself.
export function useAnnouncement() {}
