export interface StoredFormat<Value> {
  /** Unique within a scope. Never renamed after a release. */
  name: string;
  /** Used while nothing is stored. */
  defaultValue: Value;
  /** `migrations[0]` converts version 1 to version 2, and so on. Append one for every change of shape. */
  migrations?: readonly ((previousValue: never) => unknown)[];
}

interface Envelope {
  version: number;
  value: unknown;
}

function getVersion(format: StoredFormat<unknown>): number {
  return (format.migrations?.length ?? 0) + 1;
}

export function serializeValue<Value>(format: StoredFormat<Value>, value: Value): string {
  return JSON.stringify({ version: getVersion(format), value } satisfies Envelope);
}

export function deserializeValue<Value>(format: StoredFormat<Value>, serializedValue: string): Value {
  const { version, value } = JSON.parse(serializedValue) as Envelope;
  if (version > getVersion(format)) {
    throw new RangeError(
      `version of "${format.name}" must be at most ${getVersion(format)}, received ${version}`,
    );
  }
  return (format.migrations ?? [])
    .slice(version - 1)
    .reduce((previousValue, migrate) => migrate(previousValue as never), value) as Value;
}
