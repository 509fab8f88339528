/** The keys of an English catalogue, with any text as their values. */
export type Translation<Catalog> = {
  [Key in keyof Catalog]: Catalog[Key] extends string ? string : Translation<Catalog[Key]>;
};
