const MAX_MODEL_LENGTH = 40;

/** A phone's model in the plain characters that a header can carry. */
export const tidyModel = (model: string): string | undefined =>
  model
    .replace(/[^\w.,()+-]+/g, ' ')
    .slice(0, MAX_MODEL_LENGTH)
    .trim() || undefined;
