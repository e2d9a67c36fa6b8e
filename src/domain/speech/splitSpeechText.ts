/** Splits `text` after sentences, or else words, into parts of at most `maxLength` that concatenate to it. */
export function splitSpeechText(text: string, maxLength: number): string[] {
  if (text.length <= maxLength) {
    return [text];
  }
  const head = text.slice(0, maxLength);
  const part = /^.*[.?!] /.exec(head)?.[0] ?? /^.* /.exec(head)?.[0] ?? head;
  return [part, ...splitSpeechText(text.slice(part.length), maxLength)];
}
