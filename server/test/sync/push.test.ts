import { expect, it } from 'vitest';
import { buildGear, buildUpdate, buildWrite, findRecord } from '../support/builders.js';
import { startTestServer } from '../support/testServer.js';

const { signUp } = await startTestServer();

it('returns a created record with its defaults', async () => {
  const { push, pull } = await signUp();
  const gear = buildGear();

  await push(buildWrite(1, gear));

  expect(findRecord(await pull(), gear).fields).toMatchObject({
    name: 'Tripod',
    serial: null,
    highValue: false,
  });
});

it('keeps the later value of a field whichever arrives first', async () => {
  const { push, pull } = await signUp();
  const gear = buildGear();

  await push(buildWrite(1, gear), buildWrite(3, buildUpdate(gear, { name: 'Later' })));
  await push(buildWrite(2, buildUpdate(gear, { name: 'Earlier', brand: 'Manfrotto' })));

  expect(findRecord(await pull(), gear).fields).toMatchObject({ name: 'Later', brand: 'Manfrotto' });
});
