import { useEffect, useState } from 'react';
import type { TextInput } from 'react-native';

/** Lets the keyboard's Next key go from one row's price to the next one's. */
export class PriceFields {
  /** The rows' ids. */
  private order: string[] = [];
  private readonly fields = new Map<string, TextInput | null>();

  note(id: string, field: TextInput | null): void {
    this.fields.set(id, field);
  }

  follow(ids: string[]): void {
    this.order = ids;
  }

  focusAfter(id: string): void {
    this.order
      .slice(this.order.indexOf(id) + 1)
      .map(next => this.fields.get(next))
      .find(Boolean)
      ?.focus();
  }
}

export function usePriceFields(rows: { id: string }[]): PriceFields {
  const [fields] = useState(() => new PriceFields());
  useEffect(() => fields.follow(rows.map(row => row.id)));
  return fields;
}
