import type { Page } from '@playwright/test';
import { buildShootWithItems } from '../../test/buildShootWithItems';
import { press, signIn } from './app';
import { TestAccount } from './TestAccount';

/** Signs in to a new account that holds one shoot. Takes the arguments of `buildShootWithItems`. */
export async function signInWithShoot(page: Page, ...shootArguments: Parameters<typeof buildShootWithItems>) {
  const scenario = buildShootWithItems(...shootArguments);
  const account = await TestAccount.create(scenario.changes);
  await signIn(page, account);
  return { account, ...scenario };
}

/** Taps the checklist rows whose names start with `names`. */
export async function toggleItems(page: Page, ...names: string[]) {
  for (const name of names) await press(page, new RegExp(`^${name}`), 'checkbox');
}

/** The fields that the server holds for one record, for `expect.poll`. */
export const getServerRecord = async (account: TestAccount, entity: string, id: string) =>
  (await account.listRecords(entity)).find((record) => record.id === id);
