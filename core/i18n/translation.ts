/** The shape of an English namespace, with any text: a translation has exactly the same keys. */
export type Translation<Namespace> = {
  [Key in keyof Namespace]: Namespace[Key] extends string ? string : Translation<Namespace[Key]>;
};
