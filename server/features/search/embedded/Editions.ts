import { editionTerms } from '#server/features/search/typed/terms';
import { WordIndex } from '#server/features/search/WordIndex';
import type { AdColumns } from './AdColumns';
import { AdList } from './AdList';

/** The editions that active ads have now, each with a number, its words and its ads. */
export class Editions {
  readonly words = new WordIndex();
  private readonly byId = new Map<number, { name: string; ads: AdList }>();
  private readonly ids = new Map<string, number>();
  private readonly freeIds: number[] = [];

  constructor(private readonly columns: AdColumns) {}

  idOf(name: string): number {
    let id = this.ids.get(name);
    if (id === undefined) {
      id = this.freeIds.pop() ?? this.ids.size + 1;
      this.ids.set(name, id);
      this.byId.set(id, { name, ads: new AdList(this.columns, 'age') });
      this.words.change(id, undefined, editionTerms(name));
    }
    return id;
  }

  adsOf(id: number): AdList | undefined {
    return this.byId.get(id)?.ads;
  }

  forgetIfUnused(id: number): void {
    const edition = this.byId.get(id);
    if (edition?.ads.size !== 0) return;
    this.words.change(id, editionTerms(edition.name));
    this.ids.delete(edition.name);
    this.byId.delete(id);
    this.freeIds.push(id);
  }
}
