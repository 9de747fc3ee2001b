import type { CrashService } from './crash-service';

export const openCrashService = (): CrashService | undefined => undefined;
