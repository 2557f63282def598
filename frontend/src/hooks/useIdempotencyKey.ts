import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** Returns one key for the life of the component, so that the server recognises a retry. */
export function useIdempotencyKey(): string {
  const [idempotencyKey] = useState(randomUUID);
  return idempotencyKey;
}
