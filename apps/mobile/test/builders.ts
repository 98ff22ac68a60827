import { randomUUID } from 'node:crypto';
import type { Candidate } from '@restaurant-list/core/candidate';
import type { ImportJob } from '@restaurant-list/core/import-job';
import type { List } from '@restaurant-list/core/list';

export const TIMESTAMP = '2026-01-01T00:00:00.000Z';

export function buildList(overrides: Partial<List> = {}): List {
  return {
    id: randomUUID(),
    role: 'owner',
    name: 'Rome',
    emoji: '🍝',
    isCollaborative: false,
    ownerId: randomUUID(),
    ownerName: 'Ada',
    members: [],
    followerCount: 0,
    shareToken: null,
    inviteToken: null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildCandidate(overrides: Partial<Candidate> = {}): Candidate {
  return {
    rawName: overrides.match?.name ?? 'Nonna',
    cityHint: null,
    match: null,
    selected: Boolean(overrides.match),
    alternatives: [],
    excerpt: '',
    hasTimedOut: false,
    ...overrides,
  };
}

export function buildImportJob(overrides: Partial<ImportJob> = {}): ImportJob {
  return {
    id: randomUUID(),
    userId: randomUUID(),
    kind: 'social',
    input: 'Try Nonna',
    status: 'review',
    candidates: [buildCandidate()],
    error: null,
    errorCode: null,
    sourceUrl: null,
    devicePageUrl: null,
    mapSource: null,
    summary: null,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}
