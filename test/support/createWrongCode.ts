/** Returns a different code of the same length. */
export function createWrongCode(code: string) {
  return code.replace(/\d/g, (digit) => String((Number(digit) + 1) % 10));
}
