import * as v from "valibot";
import { webUrl } from "../../../../contract/records/fields";

/** Publishers refuse to be framed, so a browser opens its own tab. */
export function openArticle(_navigation, { link }) {
  if (v.is(webUrl, link)) window.open(link, "_blank", "noopener,noreferrer");
}
