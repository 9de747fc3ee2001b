import type { PushPlatform } from '@bank/contract/alerts';

/** After a day the warning is too old to help, here and in the gateways' own queues. */
export const PUSH_LIFETIME_SECONDS = 86_400;

export const SEND_TIMEOUT_MS = 10_000;

export interface Push {
  /** Also the collapse key, so a push repeated after a lost answer replaces itself on the phone. */
  id: string;
  /** Null unless it is a balance alert. */
  accountId: string | null;
  title: string;
  body: string;
}

/** What a tap on the push opens. */
export const targetOf = (accountId: Push['accountId']) => (accountId ? { accountId } : { screen: 'home' });

export interface Outcome {
  /** `dead`: the token will never work again. `refused`: this push never will. `retry`: it may, later. */
  result: 'sent' | 'dead' | 'refused' | 'retry';
  /** The gateway's status and reason code. */
  detail?: string;
  waitSeconds?: number;
}

export interface Sender {
  send: (token: string, push: Push) => Promise<Outcome>;
  close?: () => Promise<void>;
}

/** A platform without credentials has none. */
export type Senders = Partial<Record<PushPlatform, Sender>>;
