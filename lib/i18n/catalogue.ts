import type es from './locales/es.json';

export const LANGUAGES = ['es', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Spanish sets the shape; a key that English lacks fails the type check. */
export type Catalogue = typeof es;

type Leaf = string | { one: string; other: string };

type KeysOf<Node> = {
  [Key in keyof Node & string]: Node[Key] extends Leaf ? Key : `${Key}.${KeysOf<Node[Key]>}`;
}[keyof Node & string];

export type TextKey = KeysOf<Catalogue>;
