import type { Platform } from '@bank/contract/access';
import type { AppConfig } from '@bank/contract/wire/update-gate';

/** The columns that the bank-wide row and each platform's row share. */
export interface VersionColumns {
  minVersion: string;
  scheduledMinVersion: string | null;
  scheduledFrom: string | null;
  latestVersion: string | null;
}

type BankWide = Pick<AppConfig, 'message' | 'supportPhone' | 'supportUrl' | 'timeZone'>;
type PerPlatform = Pick<AppConfig, 'minOsVersion' | 'storeUrl'>;

export interface VersionPolicy extends BankWide, PerPlatform {
  platform: Platform | null;
  minVersion: string;
  latestVersion: string | null;
  /** Soonest first. */
  scheduled: NonNullable<AppConfig['upcoming']>[] | null;
}

declare module '../../core/database/tables' {
  interface Tables {
    appConfig: VersionColumns & BankWide;
    appPlatforms: Omit<VersionColumns, 'minVersion'> &
      PerPlatform & { platform: Platform; minVersion: string | null };
    versionPolicies: VersionPolicy;
    appConfigHistory: {
      id: number;
      changedAt: string;
      changedBy: string;
      platform: Platform | null;
      setting: string;
      oldValue: string | null;
      newValue: string | null;
    };
  }
}
