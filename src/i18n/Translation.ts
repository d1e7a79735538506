/** The keys of the English strings, less the singular forms that Japanese does not use. */
export type Translation<Strings> = {
  [Key in Exclude<keyof Strings, `${string}_one`>]: Strings[Key] extends string
    ? string
    : Strings[Key] extends readonly (infer Item)[]
      ? (Item extends string ? string : Translation<Item>)[]
      : Translation<Strings[Key]>;
};
