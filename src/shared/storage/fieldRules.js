import * as v from "valibot";

/** "HH:mm". */
export const wallTime = v.pipe(v.string(), v.isoTime());

/** A list that keeps its good entries when others are damaged. */
export const salvagedList = (entry) =>
  v.pipe(
    v.array(v.fallback(entry, null)),
    v.transform((entries) => entries.filter((value) => value !== null)),
  );

/** At least one of `options`, in their order. */
export const someOf = (options) =>
  v.pipe(
    salvagedList(v.picklist(options)),
    v.transform((chosen) => options.filter((option) => chosen.includes(option))),
    v.nonEmpty(),
  );

/** `chosen` with `option` switched, in the order of `options`; null where none would be left. */
export function toggledKeepingOne(options, chosen, option) {
  const next = options.filter((each) => chosen.includes(each) !== (each === option));
  return next.length ? next : null;
}
