import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseBackup } from '@mood-habit-journal/domain';

const FIXTURE_PATH = '../../../packages/domain/src/backup/fixtures/backup-v1.json';

/** A version 1 backup with rows in every table. */
export const BACKUP_V1_TEXT = readFileSync(path.join(__dirname, FIXTURE_PATH), 'utf8');
export const BACKUP_V1_DATA = parseBackup(Buffer.from(BACKUP_V1_TEXT));
