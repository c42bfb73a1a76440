// Apart from the schemas, which the phone would otherwise build to check its launch link.

export function buildInvitationPath(invitationId) {
  return `/invite/${invitationId}`;
}

/** Returns the id in a link with a `buildInvitationPath` path, or null for any other `url`. */
export function parseInvitationId(url) {
  return url?.match(/\/invite\/(\w+)/)?.[1] ?? null;
}
