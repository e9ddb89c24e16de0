/** Rewrites full-width, Arabic-Indic and Persian digits as ASCII ones, since number pads follow the keyboard. */
export function toAsciiDigits(text: string): string {
  // Each of the three blocks starts at a multiple of sixteen.
  return text.replace(/[０-９٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}
