import type { AddCommands } from '../office';

export const cardCommands: AddCommands = () => undefined;
