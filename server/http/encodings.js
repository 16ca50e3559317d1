const ACCEPTED = {
  br: /\bbr\b(?!\s*;\s*q=0(?:\.0*)?\s*(?:,|$))/i,
  gzip: /\bgzip\b(?!\s*;\s*q=0(?:\.0*)?\s*(?:,|$))/i,
};

/** Below this, compression saves less than it costs. */
export const MIN_COMPRESSED_BYTES = 1024;

export const accepts = (request, encoding) =>
  ACCEPTED[encoding].test(request.headers["accept-encoding"] ?? "");
