import type { AddCommands } from '../office';

export const locationCommands: AddCommands = () => undefined;
