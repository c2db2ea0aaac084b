/** A length that holds this index and leaves room to grow. */
export function roomFor(index: number): number {
  return Math.ceil(index * 1.25) + 4;
}

export function copiedInto<Column extends Float64Array | Int32Array | Uint16Array>(
  larger: Column,
  column: Column,
): Column {
  larger.set(column);
  return larger;
}
