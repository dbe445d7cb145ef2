import { buildShootRecords, RETURNED, VERIFIED } from '../../../test/buildShootWithItems';
import { describePartialCount, describeUnpackLoss, describeVerification } from './describeItem';

const buildItem = (fields) => buildShootRecords({}, { name: 'Camera', ...fields }).getItem();

it.each([
  [VERIFIED, 'Serial matched'],
  [{ verifyResult: 'mismatch_override', overrideReason: 'Label worn' }, 'Override: Label worn'],
  [{ verifiedPhotoPath: 'a.jpg' }, 'Photo taken'],
  [{}, undefined],
])('describes the verification %j as %p', (fields, expected) => {
  expect(describeVerification(buildItem(fields))).toBe(expected);
});

it.each([
  [{ packedCount: 3 }, '3 of 4 packed'],
  [{ packed: true }, undefined],
  [{}, undefined],
])('describes the count of four units with %j as %p', (fields, expected) => {
  expect(describePartialCount(buildItem({ quantity: 4, ...fields }))).toBe(expected);
});

it.each([
  [VERIFIED, "You'll need to verify it again to pack it."],
  [{ wrapResult: 'damaged' }, 'Its damaged flag from this wrap is removed.'],
  [RETURNED, undefined],
])('describes the loss from unpacking %j as %p', (fields, expected) => {
  expect(describeUnpackLoss(buildItem({ packed: true, ...fields }))).toBe(expected);
});
