import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { buildGear, buildShoot, buildShootItem } from '../../../test/builders';
import { createTestServices } from '../../../test/createTestServices';
import { advanceTime, openShoot, press, renderApp } from '../../../test/renderApp';

const photoId = randomUUID();
const shoot = buildShoot({ state: 'done' });
const camera = buildGear({ name: 'Canon R6', highValue: true });
const item = buildShootItem(shoot, camera, {
  packed: true,
  wrapResult: 'returned',
  verifiedPhotoPath: `photos/${photoId}`,
});

async function openReport({ isQueued = false } = {}) {
  const services = createTestServices();
  const { photoFiles, api } = services;
  if (isQueued)
    photoFiles.openDirectory('queue', api.user.id).add(photoId, photoFiles.createTemporaryFile('photo'));
  await renderApp([camera, shoot, item], services);
  await openShoot('Alder St listing');
  return services;
}

it('shows a placeholder until the photo has arrived', async () => {
  const { photoFiles } = await openReport();
  expect(screen.getByText(/hasn't arrived/)).toBeOnTheScreen();

  photoFiles.serverPhotos.set(photoId, 'photo');
  await advanceTime(2_000);

  expect(screen.getByLabelText('Photo of Canon R6')).toBeOnTheScreen();
});

it('shows a photo that waits for upload', async () => {
  await openReport({ isQueued: true });

  expect(screen.getByRole('button', { name: 'Canon R6, Photo waiting to upload' })).toBeOnTheScreen();
});

it('enlarges the photo on a tap', async () => {
  await openReport({ isQueued: true });

  await press(/Photo waiting to upload/);

  expect(screen.getByRole('heading', { name: 'Canon R6' })).toBeOnTheScreen();
});

it('removes the photo from the phone on sign-out', async () => {
  const { photoFiles } = await openReport({ isQueued: true });
  await press('Back');
  await press('Settings', 'tab');

  await press('Sign out');
  await press(/Sign out anyway/);

  expect(photoFiles.listUris('queue/')).toEqual([]);
});
