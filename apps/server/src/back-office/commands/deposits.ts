import type { AddCommands } from '../office';

export const depositCommands: AddCommands = () => undefined;
