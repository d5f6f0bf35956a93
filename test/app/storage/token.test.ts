import { describe, expect, it } from 'vitest';

import { startStores, wellUsedDisk, type StoredApp } from '../../support/storageApp';
import { MemoryDisk } from '../../support/storageDisk';

const EMAIL = 'ana@example.com';

const signIn = async ({ stores: { account }, api }: StoredApp) => {
  await account.sendCode(EMAIL);
  await account.signIn(EMAIL, api.state.code);
  return account.token;
};

const signedInPhone = async () => {
  const [disk, secrets] = [wellUsedDisk(), new MemoryDisk()];
  const app = await startStores(disk, { secrets });
  return { app, disk, secrets, token: await signIn(app) };
};

describe('the token', () => {
  it('outlasts a restart, in the keychain alone', async () => {
    const { disk, secrets, token } = await signedInPhone();
    expect((await startStores(disk, { secrets })).stores.account.token).toBe(token);
    expect(JSON.stringify(disk.contents)).not.toContain(token);
  });

  it('stays out of a backup, as do the device id and the account', async () => {
    const { app, disk, token } = await signedInPhone();
    disk.items.set('sonaluna:aside:device:1', `{"id":"${app.storage.deviceId}`);
    const backup = await app.exportText();
    for (const secret of [token, app.storage.deviceId, EMAIL]) expect(backup).not.toContain(secret);
  });

  it('is removed when an earlier install left it', async () => {
    const { secrets } = await signedInPhone();
    const reinstalled = await startStores(new MemoryDisk(), { secrets });
    expect(reinstalled.stores.account.token).toBeNull();
    expect(secrets.contents).toEqual({});
  });

  it('of an earlier install never counts, even if it cannot be removed', async () => {
    const { secrets } = await signedInPhone();
    secrets.isUnwritable = true;
    const { disk } = await startStores(new MemoryDisk(), { secrets });
    expect((await startStores(disk, { secrets })).stores.account.token).toBeNull();
  });

  it('that cannot be read leaves a guest with notes and library, who can sign in', async () => {
    const { disk, secrets } = await signedInPhone();
    secrets.isUnreadable = true;
    const app = await startStores(disk, { secrets });
    const { notes, books } = await app.writing();
    expect([app.stores.account.user, notes.length, books.length]).toEqual([null, 20, 2]);

    await signIn(app);
    expect(app.stores.account.user.email).toBe(EMAIL);
  });
});
