import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from "request-filtering-agent";
import { refusal } from "./refusal.js";

/**
 * Axios agents that connect only to public addresses and to `allowedHosts`. They judge the address
 * as each socket opens, so a DNS answer or a redirect meets the same check as a literal.
 */
export function publicAgents(allowedHosts) {
  const options = {
    // The library's own check knows no host names, so the filter makes the whole decision.
    allowPrivateIPAddress: true,
    allowMetaIPAddress: true,
    filter(address, { range, raw, host = raw }) {
      if (range === "unicast" || allowedHosts.includes(host)) return true;
      throw refusal("address_refused", "The address is not a public one.");
    },
  };
  return {
    httpAgent: new RequestFilteringHttpAgent(options),
    httpsAgent: new RequestFilteringHttpsAgent(options),
  };
}
