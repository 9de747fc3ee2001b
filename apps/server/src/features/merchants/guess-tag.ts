import { foldForSearch } from '@bank/contract/search';
import { tagNamed } from '@bank/contract/tags';

/** The names that people give a kind of spending, and words in the names of its merchants. The first kind that fits wins. */
const KINDS = Object.entries({
  'Dining,Restaurants,Eating out,Meals,Food':
    'coffee|cafe|espresso|restaurant|kitchen|grill|bistro|diner|pizza|pizzeria|burger|taco|taqueria|sushi|noodle|bakery|deli|bar|pub|brewing|eats|starbucks|dunkin|mcdonald|chipotle|panera|doordash|grubhub',
  'Groceries,Grocery,Food':
    'market|supermarket|grocery|grocer|foods|pantry|kroger|safeway|aldi|publix|wegmans|wholefds|trader joe|costco',
  'Health,Medical': 'pharmacy|clinic|dental|medical|hospital|fitness|gym|cvs|walgreens',
  'Travel,Trips':
    'airline|airways|air lines|hotel|motel|inn|resort|airbnb|marriott|hilton|expedia|amtrak|rent.a.car',
  'Utilities,Bills': 'power|water|electric|energy|internet|wireless|comcast|verizon|t-mobile|at&t|att',
  'Transport,Transportation,Car':
    'fuel|transit|parking|toll|taxi|ride|uber|lyft|shell|chevron|exxon|exxonmobil|bp',
  'Home,Housing,Household': 'rent|apartment|mortgage|hardware|furniture|home depot|lowe|ikea',
  'Subscriptions,Software': 'netflix|spotify|hulu|youtube|adobe|github|dropbox|microsoft|zoom',
  'Fun,Entertainment': 'cinema|theater|theatre|museum|books|ticketmaster',
  Insurance: 'insurance|geico|allstate',
  Shopping: 'amazon|amzn|wal-?mart|target|ebay|etsy|macy|best buy|outfitters',
}).map(([names, words]) => ({ names: names.split(','), words: new RegExp(`\\b(?:${words})s?\\b`) }));

/** A tag for a merchant that the user has never tagged, under the user's own name for it if there is one. */
export function guessTag(merchant: string, ownTags: readonly { name: string }[]): string | null {
  const folded = foldForSearch(merchant);
  const names = KINDS.find(({ words }) => words.test(folded))?.names ?? [];
  return names.flatMap((name) => tagNamed(ownTags, name)?.name ?? [])[0] ?? names[0] ?? null;
}
