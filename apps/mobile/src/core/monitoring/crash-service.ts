/** Where reports go. It is handed only scrubbed errors. */
export interface CrashService {
  record: (error: Error) => void;
  /** An empty id clears it. */
  identify: (userId: string) => void;
}
