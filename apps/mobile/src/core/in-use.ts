let lastAt = -Infinity;
let holds = 0;

/** A touch or a key, which puts off the automatic lock. */
export function noteUse(): void {
  lastAt = performance.now();
}

/** For use that needs no touch, such as reading or aiming the camera. Returns what ends it. */
export function holdInUse(): () => void {
  holds++;
  return () => {
    holds--;
    noteUse();
  };
}

/** For the system's own camera and pickers, whose touches the app does not see. */
export const whileInUse = <Result>(work: Promise<Result>): Promise<Result> => work.finally(holdInUse());

export const latestUse = () => ({ lastAt, absorbed: holds > 0 });
