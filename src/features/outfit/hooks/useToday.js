import { dateOf, deviceWall } from "../../../shared/lib/wallClock";
import { useNow } from "../../../shared/stores/clockStore";

/** The device's date, by which answers and the first week are counted. */
export const useToday = () => dateOf(deviceWall(useNow()));
