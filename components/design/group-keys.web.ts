import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

const STEPS: Record<string, number> = { ArrowDown: 1, ArrowRight: 1, ArrowUp: -1, ArrowLeft: -1 };

/** Among radio buttons and tabs, the arrows move and Space chooses. react-native-web gives Enter only. */
export function groupKeys(role: Role): object | undefined {
  return role === 'radio' || role === 'tab' ? { onKeyDown } : undefined;
}

function onKeyDown(event: KeyboardEvent<HTMLElement>): void {
  const { key, currentTarget: member } = event;
  const step = STEPS[key];
  if (key !== ' ' && !step) return;

  event.preventDefault();
  if (!step) return member.click();
  const group = member.closest('[role="radiogroup"], [role="tablist"]');
  const members = [...(group?.querySelectorAll<HTMLElement>(`[role="${member.role}"]`) ?? [])];
  members.at((members.indexOf(member) + step) % members.length)?.focus();
}
