import { randomUUID } from 'node:crypto';
import { FakeApi } from '../../../test/fakes/FakeApi';
import { FakeEventSource } from '../../../test/fakes/FakeEventSource';
import { FakePhotoFiles } from '../../../test/fakes/FakePhotoFiles';
import { ApiError } from '../api/Api';
import { AccountPhotos } from './AccountPhotos';
import { MAX_CACHE_BYTES } from './PhotoCache';
import { eraseAccountPhotos } from './PhotoFiles';

const USER_ID = 'user-1';

beforeEach(() => jest.useFakeTimers());

function startDevice({ photoFiles = new FakePhotoFiles(), userId = USER_ID } = {}) {
  const api = new FakeApi();
  const uploadedIds: string[] = [];
  const errorsById = new Map<string, ApiError>();
  api.handlers['post /photos'] = ({ body }) => {
    if (errorsById.has(body.get('id'))) throw errorsById.get(body.get('id'));
    uploadedIds.push(body.get('id'));
  };
  const services = { photoFiles, network: new FakeEventSource(), lifecycle: new FakeEventSource() };
  const photos = new AccountPhotos(services, { userId, token: 'token', api });
  const stop = photos.start();

  function addPhoto() {
    const id = randomUUID();
    const uri = photoFiles.createTemporaryFile('photo');
    photos.uploads.add(id, uri);
    photoFiles.removeTemporaryFile(uri);
    return id;
  }
  const getState = photos.uploads.state.getState;
  return { ...services, api, photos, uploadedIds, errorsById, stop, addPhoto, getState };
}

describe('uploads', () => {
  it('sends photos in order and moves them to the cache', async () => {
    const { addPhoto, uploadedIds, photoFiles } = startDevice();

    const ids = [addPhoto(), addPhoto()];
    await jest.advanceTimersByTimeAsync(10);

    expect(uploadedIds).toEqual(ids);
    expect(photoFiles.listUris()).toEqual(ids.map((id) => `cache/${USER_ID}/${id}`));
  });

  it('resumes after a restart', async () => {
    const { addPhoto, stop, photoFiles } = startDevice();
    const id = addPhoto();
    stop();

    const { uploadedIds } = startDevice({ photoFiles });
    await jest.advanceTimersByTimeAsync(10);

    expect(uploadedIds).toEqual([id]);
  });

  it("never sends another account's photos", async () => {
    const { addPhoto, stop, photoFiles } = startDevice();
    addPhoto();
    stop();

    const { api } = startDevice({ photoFiles, userId: 'user-2' });
    await jest.advanceTimersByTimeAsync(10);

    expect(api.requests).toEqual([]);
  });

  it.each([
    ['a server error', new ApiError('internal_error', '', 500)],
    ['an ended session', new ApiError('unauthorized', '', 401)],
    ["a proxy's 413", new ApiError('unexpected_response', '', 413)],
  ])('retries after %s', async (_name, error) => {
    const { addPhoto, errorsById, uploadedIds } = startDevice();
    const id = addPhoto();
    errorsById.set(id, error);
    await jest.advanceTimersByTimeAsync(10);

    errorsById.clear();
    await jest.advanceTimersByTimeAsync(2_000);

    expect(uploadedIds).toEqual([id]);
  });

  it.each(['network', 'lifecycle'])('retries at once on a %s event', async (sourceName) => {
    const device = startDevice();
    device.api.isOffline = true;
    const id = device.addPhoto();
    await jest.advanceTimersByTimeAsync(10);

    device.api.isOffline = false;
    device[sourceName].emit(true);
    await jest.advanceTimersByTimeAsync(10);

    expect(device.uploadedIds).toEqual([id]);
  });

  it('sends the other photos while one keeps failing', async () => {
    const { addPhoto, errorsById, uploadedIds, getState } = startDevice();
    const [failingId, id] = [addPhoto(), addPhoto()];
    errorsById.set(failingId, new ApiError('internal_error', '', 500));

    await jest.advanceTimersByTimeAsync(5_000);

    expect(uploadedIds).toEqual([id]);
    expect(getState().waitingIds).toEqual([failingId]);
  });

  it('keeps a photo that exceeds the quota, and waits as long as the server asks', async () => {
    const { addPhoto, errorsById, api, getState } = startDevice();
    const id = addPhoto();
    errorsById.set(id, new ApiError('quota_exceeded', '', 403, 3_600_000));

    await jest.advanceTimersByTimeAsync(3_000_000);

    expect(getState()).toMatchObject({ waitingIds: [id], isQuotaExceeded: true });
    expect(api.requests).toHaveLength(1);
  });

  it('stops sending a photo that the server finds invalid', async () => {
    const { addPhoto, errorsById, getState } = startDevice();
    errorsById.set(addPhoto(), new ApiError('invalid_photo', '', 415));

    await jest.advanceTimersByTimeAsync(10);

    expect(getState()).toMatchObject({ waitingIds: [], refusedCount: 1 });
  });

  it('frees the space of an uploaded photo when the disk is full', async () => {
    const { addPhoto, photoFiles } = startDevice();
    addPhoto();
    photoFiles.isDiskFull = true;

    await jest.advanceTimersByTimeAsync(10);

    expect(photoFiles.listUris()).toEqual([]);
  });

  it('drops the oldest uploaded photos beyond the cache limit', async () => {
    const { addPhoto, photoFiles } = startDevice();
    photoFiles.bytesPerFile = MAX_CACHE_BYTES / 2;

    const ids = [addPhoto(), addPhoto(), addPhoto()];
    await jest.advanceTimersByTimeAsync(10);

    expect(photoFiles.listUris()).toEqual(ids.slice(1).map((id) => `cache/${USER_ID}/${id}`));
  });
});

describe('reading', () => {
  it('keeps a downloaded photo for offline use', async () => {
    const { photos, photoFiles } = startDevice();
    const id = randomUUID();
    photoFiles.serverPhotos.set(id, 'photo');
    await photos.loadUri(`photos/${id}`);

    photoFiles.serverPhotos.clear();

    expect(await photos.readDataUri(`photos/${id}`)).toBe(`data:image/jpeg;base64,${btoa('photo')}`);
  });

  it('gives null for a photo that has not arrived', async () => {
    expect(await startDevice().photos.readDataUri(`photos/${randomUUID()}`)).toBeNull();
  });

  it('requests nothing for a path that is not a photo path', async () => {
    const { photos, photoFiles } = startDevice();
    const download = jest.spyOn(photoFiles, 'download');

    expect(await photos.loadUri('photos/../sync')).toBeNull();
    expect(download).not.toHaveBeenCalled();
  });

  it('leaves no file when the account is erased during a download', async () => {
    const { photos, photoFiles, stop } = startDevice();
    const id = randomUUID();
    photoFiles.serverPhotos.set(id, 'photo');
    const loading = photos.loadUri(`photos/${id}`);

    stop();
    eraseAccountPhotos(photoFiles, USER_ID);
    await loading;

    expect(photoFiles.listUris()).toEqual([]);
  });
});
