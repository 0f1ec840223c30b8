import { customAlphabet } from 'nanoid';

// Alphanumeric, so that compound ids can use "_", "-" and "." as separators.
const ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';

export const createId: () => string = customAlphabet(ALPHABET, 20);
