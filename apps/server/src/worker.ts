// The process behind `runApart`: it takes one task, answers, and is then ended.
import { tasks, type Order } from './core/worker/tasks';

process.once('message', ({ name, args }: Order) => {
  const task = tasks[name] as (...args: unknown[]) => Promise<unknown>;
  void task(...args).then((result) => process.send?.({ result }));
});
