const CODE_GROUP_LENGTH = 5;
const MAX_CODE_LENGTH = 40;

const BOOKING_LINK_PATTERN = /^https?:\/\/[^/]+\/book\/(\w+)\/?(?:[?#].*)?$/i;
const PRIVATE_LINK_PATTERN = /^https?:\/\/[^/]+\/book\/manage\/(\w+)\/?(?:[?#].*)?$/i;
const ID_CARD_PATTERN = /^foyer-employee\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/i;
const CODE_PATTERN = /^[a-z0-9]+$/i;

type ScannedContent =
  | { kind: 'bookingLink'; bookingCode: string }
  | { kind: 'privateLink'; token: string }
  | { kind: 'idCard'; employeeId: string }
  | { kind: 'code'; code: string }
  | { kind: 'unknown' };

/**
 * Classifies text from the camera or from manual entry.
 * A link's host is ignored: only its code is used, and only with our own server.
 */
export function decodeScannedText(text: string): ScannedContent {
  const compactText = text.normalize('NFKC').replace(/\s/g, '');

  const token = PRIVATE_LINK_PATTERN.exec(compactText)?.[1];
  if (token) {
    return { kind: 'privateLink', token };
  }
  const bookingCode = BOOKING_LINK_PATTERN.exec(compactText)?.[1];
  if (bookingCode) {
    return { kind: 'bookingLink', bookingCode };
  }
  const employeeId = ID_CARD_PATTERN.exec(compactText)?.[1];
  if (employeeId) {
    return { kind: 'idCard', employeeId };
  }
  if (CODE_PATTERN.test(compactText) && compactText.length <= MAX_CODE_LENGTH) {
    return { kind: 'code', code: compactText };
  }
  return { kind: 'unknown' };
}

/** Returns the text of an ID card's QR code. It is no credential. */
export function encodeIdCard(employeeId: string): string {
  return `foyer-employee/${employeeId}`;
}

/** Splits a code into two groups, for reading aloud. */
export function formatCode(code: string): string {
  return `${code.slice(0, CODE_GROUP_LENGTH)} ${code.slice(CODE_GROUP_LENGTH)}`;
}
