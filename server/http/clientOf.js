import proxyAddress from "@fastify/proxy-addr";
import ipaddr from "ipaddr.js";

/** One phone may use any address of an IPv6 /64. */
function networkOf(address = "") {
  if (!address.includes(":") || !ipaddr.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return parsed.kind() === "ipv4" ? parsed.toString() : parsed.parts.slice(0, 4).join(":");
}

/** Gives `clientOf(request)`: whom a Node request counts against, in limits and queues. */
export function createClientOf(trustProxy) {
  if (!trustProxy) return (request) => networkOf(request.socket.remoteAddress);
  const isTrusted = Array.isArray(trustProxy) ? proxyAddress.compile(trustProxy) : trustProxy;
  return (request) => networkOf(proxyAddress(request, isTrusted));
}
