import {
  CreateBucketCommand,
  DeleteBucketCommand,
  paginateListObjectsV2,
  S3Client,
} from '@aws-sdk/client-s3';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { parseEnvironment } from '../../../src/environment';

/** The S3 server that the caller of `npm run test:faults` has started. */
export const { s3: S3_VARIABLES } = parseEnvironment(
  {
    s3: z.object({
      S3_ENDPOINT: z.url(),
      S3_ACCESS_KEY_ID: z.string(),
      S3_SECRET_ACCESS_KEY: z.string(),
    }),
  },
  process.env,
);

/** SeaweedFS can end a listing of nested keys after its first page, so one page holds a whole run. */
const PAGE_SIZE = 10_000;

export function createBucketClient() {
  const input = { Bucket: `surimono-test-${randomUUID()}` };
  const client = new S3Client({
    endpoint: S3_VARIABLES.S3_ENDPOINT,
    region: 'us-east-1',
    forcePathStyle: true,
    credentials: {
      accessKeyId: S3_VARIABLES.S3_ACCESS_KEY_ID,
      secretAccessKey: S3_VARIABLES.S3_SECRET_ACCESS_KEY,
    },
  });

  return {
    name: input.Bucket,
    create: () => client.send(new CreateBucketCommand(input)),
    async listFiles(prefix = '') {
      const keys = [];
      for await (const page of paginateListObjectsV2(
        { client, pageSize: PAGE_SIZE },
        { ...input, Prefix: prefix },
      )) {
        keys.push(...(page.Contents ?? []).map(({ Key }) => Key));
      }
      return keys.sort();
    },
    delete: () => client.send(new DeleteBucketCommand(input)),
  };
}
