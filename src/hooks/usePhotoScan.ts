import { useCallback, useEffect, useRef, useState } from 'react';
import type { Capture } from '../services/photos/camera';
import { readTextWithTimeout } from '../services/photos/readTextWithTimeout';
import { useServices } from './useServices';

/** Why the last attempt gave no photo. */
export type CameraProblem = Exclude<Capture['status'], 'taken'> | 'failed';

/** Another attempt would end the same way. */
export const isCameraUnusable = (problem: CameraProblem | undefined): boolean =>
  problem === 'denied' || problem === 'unavailable';

/** `text` is `null` if the text reader failed. */
export type Scan = { uri: string; text: string | null };

/** Takes a photo and reads its text. The photo's file lasts until the next photo or until the caller unmounts. */
export function usePhotoScan() {
  const { camera, textReader, photoFiles, lifecycle } = useServices();
  const [activity, setActivity] = useState<'idle' | 'capturing' | 'reading'>('idle');
  const [cameraProblem, setCameraProblem] = useState<CameraProblem>();
  const [photoUri, setPhotoUri] = useState<string>();
  const [scan, setScan] = useState<Scan>();
  const isMounted = useRef(true);
  const isScanning = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  useEffect(() => {
    if (photoUri) return () => photoFiles.removeTemporaryFile(photoUri);
  }, [photoFiles, photoUri]);

  useEffect(() => {
    if (cameraProblem !== 'denied') return;
    // The user may return from Settings with the permission granted. A new request here would prompt in a loop.
    return lifecycle.subscribe(async (isInForeground) => {
      if (isInForeground && (await camera.hasAccess())) setCameraProblem(undefined);
    });
  }, [camera, cameraProblem, lifecycle]);

  /** Android reveals a denial only to a request, so a screen that must show one at once calls this first. */
  const requestAccess = useCallback(async () => {
    const access = await camera.requestAccess().catch(() => 'failed' as const);
    if (access !== 'granted') setCameraProblem(access);
  }, [camera]);

  async function captureAndRead(): Promise<Scan | undefined> {
    const capture = await camera.takePhoto().catch(() => ({ status: 'failed' as const }));
    if (capture.status !== 'taken') return void setCameraProblem(capture.status);
    if (!isMounted.current) return void photoFiles.removeTemporaryFile(capture.uri);

    setCameraProblem(undefined);
    setScan(undefined);
    setPhotoUri(capture.uri);
    setActivity('reading');
    const newScan = { uri: capture.uri, text: await readTextWithTimeout(textReader, capture.uri) };
    setScan(newScan);
    return isMounted.current ? newScan : undefined;
  }

  /** Resolves to `undefined` if no photo was taken, which keeps the last scan, or if the caller has unmounted. */
  async function startScan(): Promise<Scan | undefined> {
    if (isScanning.current) return undefined;
    isScanning.current = true;
    setActivity('capturing');
    try {
      return await captureAndRead();
    } finally {
      isScanning.current = false;
      setActivity('idle');
    }
  }

  return { activity, cameraProblem, photoUri, scan, requestAccess, startScan };
}
