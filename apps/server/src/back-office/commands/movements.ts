import type { AddCommands } from '../office';

export const movementCommands: AddCommands = () => undefined;
