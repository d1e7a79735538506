/** The keys of the English strings, less the singular forms that Japanese does not use. */
export type Translation<Strings> = Strings extends string
  ? string
  : { [Key in Exclude<keyof Strings, `${string}_one`>]: Translation<Strings[Key]> };
