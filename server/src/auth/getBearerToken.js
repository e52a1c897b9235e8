/** Returns the token in the request's `Authorization: Bearer` header, or null. */
export function getBearerToken(request) {
  return request.get('Authorization')?.match(/^Bearer +(\S.*)$/i)?.[1] ?? null
}
