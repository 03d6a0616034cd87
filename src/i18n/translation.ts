/** The keys of an English dictionary, each with any text. */
export type Translation<Dictionary> = {
  [Section in keyof Dictionary]: Record<keyof Dictionary[Section], string>;
};
