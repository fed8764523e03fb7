/** Dials the first number in `phone`. An extension follows after a pause. */
export function toPhoneUrl(phone: string): string {
  // The trunk prefix in "+49 (0)30" is not dialled.
  const text = phone.replace(/(?!^)\(0\)/, '');
  const number =
    /\+?\d[^a-z,;#+]*/i.exec(text)?.[0].replace(/[^\d+]/g, '') ?? '';
  const extension = /(?:\bext\.?|(?:\b|\d)x|#)\s*(\d+)$/i.exec(text)?.[1];
  return `tel:${number}${extension ? `,${extension}` : ''}`;
}

/** Encodes the address, in which "?" or "&" would otherwise start a mail header. */
export function toMailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
