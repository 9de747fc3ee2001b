import { isCashType, isOpen, type AccountType } from '@bank/contract/accounts';
import { magnitude, negate, sum, toCents, type Cents } from '@bank/contract/money';
import { nameKey } from '@bank/contract/text';
import { worthOf } from '@bank/contract/net-worth';
import type { Account } from '@bank/contract/wire/accounts';

export interface Totals {
  cash: Cents;
  /** Undefined when the user has no account of that type. */
  creditOwed: Cents | undefined;
  loansOwed: Cents | undefined;
}

export const worthOfAccounts = (accounts: Account[]) =>
  worthOf(accounts.filter(isOpen).map(({ currentBalance }) => toCents(currentBalance)));

export function totalsOf(accounts: Account[]): Totals {
  const balances = (wanted: (type: AccountType) => boolean) =>
    accounts
      .filter((account) => isOpen(account) && wanted(account.type))
      .map(({ availableBalance }) => toCents(availableBalance));
  const owedOn = (owing: AccountType) => {
    const owed = balances((type) => type === owing);
    return owed.length > 0 ? negate(sum(owed)) : undefined;
  };
  return {
    cash: sum(balances(isCashType)),
    creditOwed: owedOn('credit'),
    loansOwed: owedOn('loan'),
  };
}

export interface InstitutionGroup {
  institution: Account['institution'];
  accounts: Account[];
  /** An outside institution that is named like the bank itself. */
  isNamesake: boolean;
}

/** The open accounts in the order of the list, which has the bank's own accounts first. */
export function byInstitution(accounts: Account[]): InstitutionGroup[] {
  const groups = new Map<string, InstitutionGroup>();
  const bankName = nameKey(accounts.find(({ isExternal }) => !isExternal)?.institution.name ?? '');
  for (const account of accounts.filter(isOpen)) {
    const { institution } = account;
    const isNamesake = !institution.isHomeBank && nameKey(institution.name) === bankName;
    const group = groups.get(account.institutionId) ?? { institution, accounts: [], isNamesake };
    group.accounts.push(account);
    groups.set(account.institutionId, group);
  }
  return [...groups.values()];
}

export interface ShownBalance {
  amount: Cents;
  meaning: 'available' | 'overdrawn' | 'owed' | 'inCredit';
}

/** Debt is stored as a negative balance, and shown as a positive amount owed. */
export function shownBalance(type: AccountType, balance: Cents): ShownBalance {
  if (isCashType(type)) return { amount: balance, meaning: balance < 0 ? 'overdrawn' : 'available' };
  return { amount: magnitude(balance), meaning: balance > 0 ? 'inCredit' : 'owed' };
}

export const shownBalanceOf = ({ type, availableBalance }: Account) =>
  shownBalance(type, toCents(availableBalance));
