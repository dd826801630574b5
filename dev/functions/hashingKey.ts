export const DEV_HASHING_KEY = 'pennyburrow-dev-hashing-key';
