import {customAlphabet} from 'nanoid/non-secure';

/** Record ids are identifiers, not secrets, and Hermes has no crypto API. */
export const createId: () => string = customAlphabet('0123456789abcdefghjkmnpqrstvwxyz', 20);
