import { randomUUID } from 'expo-crypto';
import type { IdGenerator } from '../services/id-generator';

export function createExpoIdGenerator(): IdGenerator {
  return { generateId: randomUUID };
}
