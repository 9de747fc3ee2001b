import type { AddCommands } from '../office';

export const pushCommands: AddCommands = () => undefined;
