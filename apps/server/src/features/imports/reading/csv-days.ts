import type { Day } from '@bank/contract/days';
import type { ImportQuestion } from '@bank/contract/wire/imports';
import type { CsvRecord } from '../../../core/reading/csv';
import { readDay, type DateOrder } from '../../../core/reading/days';
import { inTurns } from '../in-turns';
import type { Columns } from './csv-columns';
import { quoted } from './refusals';

const inWords = (day: Day) =>
  new Date(day).toLocaleDateString('en-US', { dateStyle: 'long', timeZone: 'UTC' });

/** Whether month or day comes first: as the dates show it, else as chosen, else a question if it makes a difference. */
export async function settleDateOrder(records: CsvRecord[], columns: Columns, choice: DateOrder | undefined) {
  const seen = new Set<string>();
  let monthFirstLead = 0;
  let question: ImportQuestion | undefined;
  await inTurns(records, ({ cells }) => {
    for (const at of [columns.date, columns.otherDate]) {
      const written = cells[at ?? -1];
      if (!written || seen.has(written)) continue;
      seen.add(written);
      const [mdy, dmy] = [readDay(written, 'mdy'), readDay(written, 'dmy')];
      monthFirstLead += (mdy ? 1 : 0) - (dmy ? 1 : 0);
      if (question || !mdy || !dmy || mdy === dmy) continue;
      const description = cells[columns.descriptions[0] ?? -1];
      question = {
        choice: 'dateOrder',
        message: `${description ? quoted(description) : 'A row'} is dated ${written}. Which day is that?`,
        options: [
          { value: 'mdy', label: inWords(mdy) },
          { value: 'dmy', label: inWords(dmy) },
        ],
      };
    }
  });
  const shown = monthFirstLead > 0 ? 'mdy' : 'dmy';
  const dateOrder: DateOrder | undefined = monthFirstLead === 0 ? choice : shown;
  return { dateOrder, questions: question && !dateOrder ? [question] : [] };
}
