import type { AddCommands } from '../office';

export const queueCommands: AddCommands = () => undefined;
