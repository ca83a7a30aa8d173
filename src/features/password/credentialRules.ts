/** The server's limits. */
export const PASSWORD_LENGTH = { min: 8, max: 200 };
export const CODE_LENGTH = 8;

export const EMAIL_PATTERN = /^\s*[^\s@,;]+@[^\s@,;.]+(\.[^\s@,;.]+)+\s*$/;

/** Like the server, ignores the whitespace that copying a code from a mail may add. */
export function isCompleteCode(text: string): boolean {
  const code = text.replace(/\s/g, "");
  return code.length === CODE_LENGTH && /^\d+$/.test(code);
}
