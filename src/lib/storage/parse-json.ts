import type { ZodType } from 'zod';

/** Returns null if `json` is absent, is malformed or does not match `schema`. */
export function parseJson<T>(json: string | null, schema: ZodType<T>): T | null {
  try {
    return json === null ? null : schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
