import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll } from 'vitest';
import { createLocalMediaStore } from '../../dev/functions/local-media-store';
import { describeMediaStoreContract } from './contract';

const directory = await mkdtemp(path.join(tmpdir(), 'glazeday-media-'));

afterAll(() => rm(directory, { recursive: true }));

describeMediaStoreContract('the local media store', createLocalMediaStore(directory));
