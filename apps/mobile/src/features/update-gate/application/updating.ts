import { compare } from 'compare-versions';
import { useState } from 'react';
import { appInfo } from '../../../core/config/app-info';
import { adviceFor, type Advice } from '../domain/advice';
import { storeLinks } from '../domain/links';
import { openFirst, ownStorePage, phoneSystem } from '../infrastructure/phone';
import { useBankToday } from '../../../core/bank-day';
import { checkPolicy, usePolicy, usePolicyStore } from './policy';

/** `failed` says that the phone had no app for any of the links last tried. */
export function useOpenLink() {
  const [failed, setFailed] = useState(false);
  const open = (...links: string[]) => {
    setFailed(false);
    void openFirst(links).then((opened) => setFailed(!opened));
  };
  return { open, failed };
}

export function useOpenStore() {
  const { storeUrl } = usePolicy();
  const { open, failed } = useOpenLink();
  return { open: () => open(...storeLinks(storeUrl ?? ownStorePage())), failed };
}

export interface OldSystem {
  system: string;
  has: string;
  needs: string;
}

/** Set when the phone's system is too old for the new version, so that the store would not offer it. */
export function useOldSystem(): OldSystem | undefined {
  const { minOsVersion } = usePolicy();
  const phone = phoneSystem();
  if (!phone || !minOsVersion || compare(phone.version, minOsVersion, '>=')) return undefined;
  return { system: phone.name, has: phone.version, needs: minOsVersion };
}

export function useAdvice(): Advice | undefined {
  const { policy, dismissed } = usePolicyStore();
  return adviceFor(policy, { installed: appInfo.version, today: useBankToday(), dismissed });
}

export function useCheckAgain() {
  const [status, setStatus] = useState<'checking' | 'stillRequired' | 'unreachable'>();
  const check = () => {
    setStatus('checking');
    void checkPolicy().then((answered) => setStatus(answered ? 'stillRequired' : 'unreachable'));
  };
  return { check, status };
}
