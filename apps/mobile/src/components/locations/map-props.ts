import type { Point } from '@bank/contract/locations';
import type { BankLocation } from '@bank/contract/wire/locations';

export interface MapProps {
  origin: Point;
  /** Nearest first. */
  places: BankLocation[];
  showsUser: boolean;
}
