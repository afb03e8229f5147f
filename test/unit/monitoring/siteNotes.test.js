import { addDoc, updateDoc } from 'firebase/firestore';
import { createNoteWriter } from '../../../api/siteNotes';
import { REQUEST_TIMEOUT_MS } from '../../../api/timeout';

jest.mock('firebase/firestore', () => ({
  addDoc: jest.fn(),
  collection: jest.fn(),
  doc: (_, noteId) => noteId,
  getFirestore: jest.fn(),
  serverTimestamp: () => 'server time',
  updateDoc: jest.fn(async () => undefined),
}));

const MEMBER = { id: 'user-1', orgId: 'org-1', displayName: 'North operator' };

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

test('a retry after a timeout updates the queued note instead of adding another', async () => {
  addDoc.mockReturnValue(
    new Promise((resolve) => setTimeout(resolve, REQUEST_TIMEOUT_MS + 1, { id: 'note-1' })),
  );
  const writeNote = createNoteWriter(MEMBER, 'site-1');
  const [firstAttempt] = await Promise.allSettled([writeNote('Draft'), jest.runAllTimersAsync()]);

  await writeNote('Final');

  expect(firstAttempt.reason.code).toBe('deadline-exceeded');
  expect(addDoc).toHaveBeenCalledTimes(1);
  expect(updateDoc).toHaveBeenCalledWith('note-1', { text: 'Final', updatedAt: 'server time' });
});

test('a retry after a refusal adds the note again', async () => {
  addDoc.mockRejectedValueOnce(new Error('permission denied')).mockResolvedValue({ id: 'note-1' });
  const writeNote = createNoteWriter(MEMBER, 'site-1');
  await expect(writeNote('Draft')).rejects.toThrow('permission denied');

  await writeNote('Draft');

  expect(addDoc).toHaveBeenCalledTimes(2);
});
