import { buildGear, buildRecords, buildShoot, buildShootItem, getTimeFromNow } from '../../../test/builders';
import { completeTask } from '../../../test/completeTask';
import { findLatestPhotos } from './latestPhotos';

const camera = buildGear({ name: 'Canon R6', highValue: true });

function buildShootWithPhoto(hoursAgo: number, verifiedPhotoPath: string | null) {
  const shoot = buildShoot({ start: getTimeFromNow(-hoursAgo) });
  return [shoot, buildShootItem(shoot, camera, { packed: true, verifiedPhotoPath })];
}

it('takes the photo of the newest shoot that has one', () => {
  const { records } = buildRecords(
    camera,
    ...buildShootWithPhoto(48, 'second.jpg'),
    ...buildShootWithPhoto(24, null),
    ...buildShootWithPhoto(72, 'first.jpg'),
  );

  const photos = completeTask(findLatestPhotos(records, records.list('gearItem')));

  expect(photos).toMatchObject([{ gearId: camera.id, path: 'second.jpg' }]);
});

it('reads no older shoot once every high-value item has a photo', () => {
  const { records } = buildRecords(
    camera,
    buildGear(),
    ...buildShootWithPhoto(24, 'second.jpg'),
    ...buildShootWithPhoto(48, 'first.jpg'),
  );
  const listBy = jest.spyOn(records, 'listBy');

  completeTask(findLatestPhotos(records, records.list('gearItem')));

  expect(listBy).toHaveBeenCalledTimes(1);
});
