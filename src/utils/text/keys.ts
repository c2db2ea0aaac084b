// The English catalogue gives the keys and their parameters, and the shape of every other language.
import type { en } from './en';

/** A sentence that changes with its `count`. */
type Plural = Partial<Record<'zero' | 'one' | 'two' | 'few' | 'many', string>> & { other: string };
type Sentence = string | { one: string; other: string };

type Shape<Group> = { [Name in keyof Group]: Group[Name] extends Sentence ? string | Plural : Shape<Group[Name]> };
export type Catalogue = Shape<typeof en>;

type NamesIn<Text> = Text extends `${string}{{${infer Inner}}}${infer Rest}`
  ? (Inner extends `${infer Name}, ${string}` ? Name : Inner) | NamesIn<Rest>
  : never;

type Entries<Group, Prefix extends string = ''> = {
  [Name in keyof Group & string]: Group[Name] extends string
    ? [`${Prefix}${Name}`, NamesIn<Group[Name]>]
    : Group[Name] extends { one: infer One; other: infer Other }
      ? [`${Prefix}${Name}`, 'count' | NamesIn<One | Other>]
      : Entries<Group[Name], `${Prefix}${Name}.`>;
}[keyof Group & string];

type ParamNames = { [Entry in Entries<typeof en> as Entry[0]]: Entry[1] };

export type Key = keyof ParamNames;
/** Of a sentence without parameters. */
export type PlainKey = Extract<Entries<typeof en>, [string, never]>[0];

export type Params = Record<string, string | number>;
export type ParamsOf<K extends Key> = Record<ParamNames[K], string | number>;
