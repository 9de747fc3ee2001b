import { z } from 'zod';
import { isDay } from '../days';
import { MAX_PAGE_SIZE } from '../limits';
import { DECIMAL_PATTERN, toCents, toDecimal } from '../money';
import { isStorable } from '../text';

export const id = z.guid('must be an id').toLowerCase();

/** Any text that a caller sends. Its length is a rule, checked after the shape. */
export const text = z.string().refine(isStorable, 'holds a character that cannot be stored');

export const money = z
  .string('must be a decimal string such as "12.50"')
  .regex(DECIMAL_PATTERN, 'must be an amount such as "12.50", with at most 2 decimals and 12 whole digits')
  // One spelling, so that "5" and "5.00" are the same request.
  .overwrite((amount) => (DECIMAL_PATTERN.test(amount) ? toDecimal(toCents(amount)) : amount));

export const day = z
  .string()
  .refine(isDay, 'must be a real day, written YYYY-MM-DD')
  .meta({ format: 'date' });

export const instant = z.string().meta({ format: 'date-time' });

export const pageQuery = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).optional(),
});
export type PageQuery = z.output<typeof pageQuery>;

export const listOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface List<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const errorBody = z.looseObject({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
  requestId: z.string(),
});
