// Apart from the schemas, which the phone would otherwise build to check its launch link.

/** `prefix` ends in a slash. The token is in the fragment, which browsers send to no server. */
export function buildMagicLinkUrl(prefix, token) {
  return `${prefix}link#token=${token}`;
}

/** Returns the token of a `buildMagicLinkUrl` URL, or null. A mail app may have added a query. */
export function parseMagicLinkToken(url) {
  return url?.match(/\/link\/?(?:\?[^#]*)?#token=([\w-]+)/)?.[1] ?? null;
}
