export interface JsonReply {
  status: number;
  headers: Headers;
  /** Undefined when the reply is not JSON. */
  body: unknown;
}

/** For requests that carry keys: they follow no redirect, and no error quotes them. */
export async function requestJson(
  url: string,
  init: RequestInit,
): Promise<JsonReply> {
  try {
    const response = await fetch(url, {...init, redirect: 'error'});
    const body: unknown = await response.json().catch(() => {
      init.signal?.throwIfAborted();
    });
    return {status: response.status, headers: response.headers, body};
  } catch {
    // fetch's own errors can quote the address or a header.
    throw new Error(
      init.signal?.aborted ? 'did not answer in time' : 'could not be reached',
    );
  }
}

/** The body of a successful reply. An error's own words are left out, as they can echo a key. */
export function bodyOf<Body>(
  {status, body}: JsonReply,
  schema: {safeParse(body: unknown): {data?: Body}},
): Body {
  if (status !== 200) {
    throw new Error(`answered with status ${status}`);
  }
  const {data} = schema.safeParse(body);
  if (data === undefined) {
    throw new Error('answered in an unknown format');
  }
  return data;
}

/** Joins a base address, a path and the parameters that have a value. */
export function addressOf(
  base: string,
  path: string,
  parameters: Record<string, string | number | null | undefined> = {},
): string {
  const query = Object.entries(parameters)
    .flatMap(([name, value]) =>
      value || value === 0 ? `${name}=${encodeURIComponent(value)}` : [],
    )
    .join('&');
  return `${base.replace(/\/+$/, '')}${path}${query && `?${query}`}`;
}
