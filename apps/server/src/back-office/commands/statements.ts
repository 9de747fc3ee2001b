import type { AddCommands } from '../office';

export const statementCommands: AddCommands = () => undefined;
