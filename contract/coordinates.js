/** About a kilometre: all that ever leaves the phone of a position. */
export const roundCoordinate = (degrees) => Math.round(degrees * 100) / 100 + 0;
