/** Returns "0.9×" or "1.0×". */
export function formatSpeechRate(speechRate: number): string {
  return `${speechRate.toFixed(1)}×`;
}
