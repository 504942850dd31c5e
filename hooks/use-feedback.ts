import { Keyboard, Platform } from 'react-native';
import Toast from 'react-native-toast-message';
import { UNDO_MILLISECONDS } from '@/constants/limits';
import type { Catalogue } from '@/lib/i18n/catalogue';
import { reasonOf } from '@/lib/refusal';
import { pause } from '@/lib/utils/pause';
import { useWords } from './use-words';

export interface Message {
  kind: 'done' | 'failed' | 'working';
  text: string;
  detail?: string;
  onUndo?: () => void;
}

type Failure = keyof Catalogue['failures'];

interface Feedback {
  tell(text: string, onUndo?: () => void): void;
  fail(failure: Failure, error?: unknown, onUndo?: () => void): void;
  /** Runs a task and tells whether it worked. If it did not, the user is told why. */
  attempt(failure: Failure, task: () => Promise<unknown>): Promise<boolean>;
  /** Shows a spinner for as long as the task runs. */
  withProgress<Result>(text: string, task: () => Result | Promise<Result>): Promise<Result>;
}

const MILLISECONDS = { done: 3_000, failed: 8_000, working: 0 };
/** Heavy work blocks drawing, so the spinner gets a frame to appear in first. */
const ONE_FRAME = 20;

/** There is one toast at a time, so a spinner can push this one aside. */
let undoOffer: { message: Message; until: number } | undefined;

export function useFeedback(): Feedback {
  const { t, withLimits } = useWords();

  const fail: Feedback['fail'] = (failure, error, onUndo) => {
    const reason = reasonOf(error);
    const detail = reason && withLimits(`refusals.${reason}`);
    show({ kind: 'failed', text: t(`failures.${failure}`), detail, onUndo });
  };

  const attempt: Feedback['attempt'] = (failure, task) =>
    task().then(
      () => true,
      (error: unknown) => {
        fail(failure, error);
        return false;
      },
    );

  return { tell, fail, attempt, withProgress };
}

function tell(text: string, onUndo?: () => void): void {
  show({ kind: 'done', text, onUndo });
}

async function withProgress<Result>(
  text: string,
  task: () => Result | Promise<Result>,
): Promise<Result> {
  show({ kind: 'working', text });
  await pause(ONE_FRAME);
  try {
    return await task();
  } finally {
    // Undo comes back for what is left of its seconds.
    const left = undoOffer ? undoOffer.until - Date.now() : 0;
    if (undoOffer && left > 0) show(undoOffer.message, left);
    else Toast.hide();
  }
}

function show(
  message: Message,
  visibilityTime = message.onUndo ? UNDO_MILLISECONDS : MILLISECONDS[message.kind],
): void {
  if (message.kind !== 'working')
    undoOffer = message.onUndo && { message, until: Date.now() + visibilityTime };
  // The library lifts a toast over the keyboard on iOS only.
  if (Platform.OS === 'android') Keyboard.dismiss();
  Toast.show({
    type: 'message',
    props: message,
    autoHide: message.kind !== 'working',
    visibilityTime,
  });
}
