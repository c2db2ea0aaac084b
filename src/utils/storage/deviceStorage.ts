import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Unsubscribe } from '@reduxjs/toolkit';
import * as z from 'zod';
import { toastError } from '#src/utils/device/toast';
import { watch, type RootState, type Store } from '#src/utils/state/store';
import { appT } from '#src/utils/text/appLanguage';

/** How one kind of value is kept on the device. Its version is one more than the number of its migrations. */
export interface Format<Value> {
  schema: z.ZodType<Value>;
  /** Each takes a value of one version to the next. Add one with any change of shape, and never edit a released one. */
  migrations?: ((old: never) => unknown)[];
}

const envelope = z.object({ version: z.number(), value: z.unknown() });

/** Null for a value that is absent or unreadable. An unreadable one is left in place, for a version that can read it. */
export async function readStored<Value>(
  key: string,
  { schema, migrations = [] }: Format<Value>,
): Promise<Value | null> {
  try {
    const json: unknown = JSON.parse((await AsyncStorage.getItem(key)) ?? 'null');
    // 0.1.0 stored bare values.
    const { version, value } = envelope.safeParse(json).data ?? { version: 1, value: json };
    if (value === null || version > migrations.length + 1) return null;
    return schema.parse(migrations.slice(version - 1).reduce<unknown>((old, migrate) => migrate(old as never), value));
  } catch {
    return null;
  }
}

export function writeStored(key: string, { migrations = [] }: Format<unknown>, value: unknown): void {
  const stored = JSON.stringify({ version: migrations.length + 1, value });
  (value ? AsyncStorage.setItem(key, stored) : AsyncStorage.removeItem(key)).catch(reportUnsaved);
}

/** Writes the selected part of the state under the key each time it changes. */
export function keepStored<Value>(
  store: Store,
  key: string,
  format: Format<Value>,
  select: (state: RootState) => Value | null,
): Unsubscribe {
  return watch(store, select, value => writeStored(key, format, value));
}

/** The readable values whose keys have this prefix, by the rest of their key. */
export async function readEachStored<Value>(prefix: string, format: Format<Value>): Promise<Record<string, Value>> {
  const keys = await keysWith(prefix);
  const values = await Promise.all(keys.map(key => readStored(key, format)));
  return Object.fromEntries(
    values.flatMap((value, index) => (value ? [[keys[index].slice(prefix.length), value]] : [])),
  );
}

/** Gives each value a key of its own, so that two browser tabs cannot overwrite each other's. */
export function keepEachStored<Value>(
  store: Store,
  prefix: string,
  format: Format<Value>,
  select: (state: RootState) => Record<string, Value>,
): Unsubscribe {
  return watch(store, select, (values, before) => {
    for (const id of Object.keys({ ...before, ...values }))
      if (values[id] !== before[id]) writeStored(prefix + id, format, values[id]);
  });
}

export async function removeEachStored(prefix: string): Promise<void> {
  await Promise.all((await keysWith(prefix)).map(key => AsyncStorage.removeItem(key))).catch(reportUnsaved);
}

async function keysWith(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys().catch(() => [])).filter(key => key.startsWith(prefix));
}

export function reportUnsaved(): void {
  toastError(appT()('device.storageFull'));
}
