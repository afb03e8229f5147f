import { screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { PowerFlowLink } from '../../screens/sites/PowerFlowLink';
import { createOnlineSite, takeSiteOffline } from '../support/commandFixtures';
import { createAdmin, createMember, createSite } from '../support/fixtures';
import { fillFields, openSite, pressControl } from '../support/phone/app';
import { readStoredCollection, setStoredDocument } from '../support/storedDocuments';

const RUNNING_GENERATOR = { 'DG-1': { run_state: 1, power_kw: 5.2, fuel_pct: 60 } };

function waitUntilSheetCloses() {
  return waitFor(() => expect(screen.queryByLabelText('Dismiss')).not.toBeOnTheScreen());
}

describe('Site detail', () => {
  let admin;
  let site;
  beforeAll(async () => {
    admin = await createAdmin();
  });

  describe('with a running generator', () => {
    const isFlowMoving = () => screen.UNSAFE_getAllByType(PowerFlowLink)[0].props.isMoving;
    let services;
    beforeEach(async () => {
      site = await createOnlineSite(admin, { values: RUNNING_GENERATOR });
      services = await openSite(admin, site);
      await screen.findByText('Running on generator');
    });

    test.each([
      ['the readings go stale', () => takeSiteOffline(site)],
      ['the phone goes offline', () => services.network.setValue(false)],
      ['another screen covers it', () => pressControl('Edit site')],
    ])('the power flow stops moving when %s', async (_, changeState) => {
      expect(isFlowMoving()).toBe(true);

      await changeState();

      await waitFor(() => expect(isFlowMoving()).toBe(false));
    });

    test('a tile opens its trend, where a tap reads a value', async () => {
      await pressControl(/^Generator fuel: 60\.0%/);
      const chart = await screen.findByLabelText(/^Fuel level over 24 hours/);

      fireGestureHandler(getByGestureTestId('chart-tap'), [{ state: State.ACTIVE, x: 1000 }]);

      await waitFor(() => expect(chart).toHaveAccessibilityValue({ text: /^60\.0%, / }));
    });
  });

  describe('notes', () => {
    async function readNoteTexts() {
      const notes = await readStoredCollection(`orgs/${admin.orgId}/siteNotes`);
      return notes.filter((note) => note.siteId === site.siteId).map((note) => note.text);
    }

    function storeNote(authorId) {
      const createdAt = new Date();
      return setStoredDocument(`orgs/${admin.orgId}/siteNotes/${site.siteId}`, {
        siteId: site.siteId,
        authorId,
        authorName: 'North operator',
        text: 'Gate key at the office',
        createdAt,
        updatedAt: createdAt,
      });
    }

    async function saveNote(text) {
      await fillFields({ Note: text });
      await pressControl('Save note');
      await waitUntilSheetCloses();
    }

    beforeEach(async () => {
      site = await createSite(admin);
    });

    test('an Operator adds a note', async () => {
      await openSite(await createMember(admin, { role: 'operator' }), site, 'activity');

      await pressControl('Add note');
      await saveNote(' The track floods after rain ');

      expect(await readNoteTexts()).toEqual(['The track floods after rain']);
    });

    test('the author edits a note', async () => {
      await storeNote(admin.userId);
      await openSite(admin, site, 'activity');

      await pressControl('Edit');
      await saveNote('Gate key with the guard');

      expect(await readNoteTexts()).toEqual(['Gate key with the guard']);
    });

    test('the author deletes a note', async () => {
      await storeNote(admin.userId);
      await openSite(admin, site, 'activity');

      await pressControl('Delete');
      await pressControl('Delete note');
      await waitUntilSheetCloses();

      expect(await readNoteTexts()).toEqual([]);
    });

    test('an Administrator has no controls on another author’s note', async () => {
      await storeNote('another-user');
      await openSite(admin, site, 'activity');

      await screen.findByText('Gate key at the office');

      expect(screen.queryByRole('button', { name: /^(Edit|Delete)$/ })).toBeNull();
    });

    test('a typed note survives a tap outside its sheet', async () => {
      await openSite(admin, site, 'activity');
      await pressControl('Add note');
      await fillFields({ Note: 'Half a thought' });

      await pressControl('Dismiss');
      await pressControl('Keep editing');

      expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
    });
  });
});
