export type ToastKind = 'success' | 'info' | 'error';

export interface ToastMessage {
  kind: ToastKind;
  title: string;
  /** What the user can do next. */
  detail?: string;
}

export interface Notifier {
  /** Shows `message` and announces it to a screen reader. */
  displayToast(message: ToastMessage): void;
  /** Announces `text` to a screen reader only. */
  announceText(text: string): void;
}
