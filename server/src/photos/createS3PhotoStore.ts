import {
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import type { PhotoStore } from './PhotoStore.js';

const CONNECTION_TIMEOUT_MS = 5_000;
const SOCKET_TIMEOUT_MS = 20_000;

export type S3Settings = {
  bucket: string;
  region: string;
  /** The address of a service other than AWS. */
  endpoint?: string;
  credentials: { accessKeyId: string; secretAccessKey: string };
};

export const createS3Client = ({ region, endpoint, credentials }: S3Settings) =>
  new S3Client({
    region,
    endpoint,
    credentials,
    // Self-hosted services have no DNS name for each bucket.
    forcePathStyle: endpoint !== undefined,
    requestHandler: { connectionTimeout: CONNECTION_TIMEOUT_MS, socketTimeout: SOCKET_TIMEOUT_MS },
  });

export function createS3PhotoStore(settings: S3Settings): PhotoStore {
  const client = createS3Client(settings);
  const locateObject = (key: string) => ({ Bucket: settings.bucket, Key: key });
  return {
    async put(key, content) {
      await client.send(
        new PutObjectCommand({ ...locateObject(key), Body: content, ContentType: 'image/jpeg' }),
      );
    },

    async get(key) {
      try {
        const { Body } = await client.send(new GetObjectCommand(locateObject(key)));
        return Body && Buffer.from(await Body.transformToByteArray());
      } catch (error) {
        if (error instanceof NoSuchKey) return undefined;
        throw error;
      }
    },

    async delete(key) {
      await client.send(new DeleteObjectCommand(locateObject(key)));
    },
  };
}
