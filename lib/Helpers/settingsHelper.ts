import type {Schema} from '../../types/fields';

/** A blank value counts as unset. The error names each setting but never its value. */
export function parseSettings<T>(
  schema: Schema<T>,
  values: Record<string, unknown>,
): T {
  const result = schema.safeParse(
    Object.fromEntries(
      Object.entries(values).filter(([, value]) => value !== ''),
    ),
    {
      errorMap: (_issue, {data}) => ({
        message: data === undefined ? 'is not set' : 'is not valid',
      }),
    },
  );
  if (!result.success) {
    const problems = result.error.issues.map(
      issue => `${issue.path[0]} ${issue.message}`,
    );
    throw new Error(`${problems.join('; ')}. See sample.env.`);
  }
  return result.data;
}

/** For a setting that only some jobs need. */
export function requireSetting<T, Name extends keyof T & string>(
  settings: T,
  name: Name,
): NonNullable<T[Name]> {
  const value = settings[name];
  if (value === undefined || value === null) {
    throw new Error(`${name} is not set. See sample.env.`);
  }
  return value;
}
