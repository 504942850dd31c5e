import type { Role } from 'react-native';

/** Phones give radio buttons and tabs their keyboard behaviour by themselves. */
export function groupKeys(_role: Role): object | undefined {
  return undefined;
}
